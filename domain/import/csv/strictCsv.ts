/** How far a reader has come in a row. */
export type Place = {
    column: number;
    within: "start" | "bare" | "quoted" | "closed";
};

export const ROW_START: Place = { column: 0, within: "start" };

type Grammar = {
    separator: string;
    allowsWidth: (cells: number) => boolean;
    allowsLineBreaks: boolean;
};

/** Where `text` leads. Null at anything that a forgiving parser would pass over. */
export function follow(
    { column, within }: Place,
    text: string,
    { separator, allowsWidth, allowsLineBreaks }: Grammar
): Place | null {
    for (const character of text) {
        if (within === "quoted") {
            if (character === "\n" && !allowsLineBreaks) return null;
            if (character === '"') within = "closed";
        } else if (character === '"') {
            if (within === "bare") return null;
            within = "quoted";
        } else if (character === separator) {
            column += 1;
            within = "start";
        } else if (character === "\n") {
            if (!allowsWidth(column + 1)) return null;
            column = 0;
            within = "start";
        } else if (character !== " ") {
            if (within === "closed") return null;
            within = "bare";
        }
    }
    return { column, within };
}
