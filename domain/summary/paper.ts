/** In points, which are 1/72 of an inch. */
export type Paper = { name: string; width: number; height: number };

export const A4: Paper = { name: "A4", width: 595, height: 842 };
export const LETTER: Paper = { name: "Letter", width: 612, height: 792 };

export const PAGE_MARGIN = 48;

const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function paperFor(region: string | null): Paper {
    return region && LETTER_REGIONS.includes(region) ? LETTER : A4;
}

export const textWidthOf = ({ width }: Paper) => width - 2 * PAGE_MARGIN;

/** Heights and widths in points. The printed page and the estimate of its length share them. */
export const PAGE_SIZES = {
    font: 10,
    line: 14,
    header: 48,
    heading: 22,
    chart: 132,
    /** Above each section, and above the foot. */
    sectionGap: 16,
    /** Above each row and paragraph. */
    rowGap: 3,
    columnGap: 24,
    cellGap: 10,
    dateColumn: 62,
    /** The share of a row that its value may take. */
    valueShare: 0.55,
} as const;
