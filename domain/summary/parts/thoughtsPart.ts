import { countEased, type ThoughtRecord } from "@/domain/cbt/exerciseRecords";
import { quoteOf } from "@/domain/cbt/exerciseWording";
import type { DateRange } from "@/domain/dates/localDate";
import { type Part, partOf } from "@/domain/summary/offer";
import { rowDate, type SummaryRow } from "@/domain/summary/summary";
import { countOf, formatCount } from "@/domain/text/wording";

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
/** Stands for words that a list never repeats. */
const NOT_QUOTED = "A very hard thought, shown only if you tick it";

/** After an English label, Arabic or Hebrew would have its punctuation at the wrong end. */
const inOwnDirection = (words: string) =>
    RIGHT_TO_LEFT.test(words) ? `\u2068${words}\u2069` : words;

function describeRecords(records: readonly ThoughtRecord[]): string {
    const { rated, eased } = countEased(records);
    const finished = `I finished ${countOf(records.length, "thought record")}.`;
    if (rated === 0) return finished;
    return `${finished} The feeling eased in ${formatCount(eased)} of the ${formatCount(rated)} that I rated. Ratings are before and after, out of 100.`;
}

function rowOf(record: ThoughtRecord, range: DateRange): SummaryRow {
    const { thought, feeling, balancedThought, before, after } = record;
    return {
        date: rowDate(record.date, range),
        text: `“${thought}”`,
        value:
            before === null || after === null
                ? undefined
                : `${before} → ${after}`,
        details: [
            feeling && `Feeling: ${inOwnDirection(feeling)}`,
            balancedThought &&
                `More balanced: ${inOwnDirection(`“${balancedThought}”`)}`,
        ].filter(line => line !== null),
    };
}

export function thoughtsPart(
    records: readonly ThoughtRecord[],
    range: DateRange
): Part {
    const hasAny = records.length > 0;
    return partOf({
        key: "thoughts",
        label: "Thought records",
        detail: hasAny
            ? "How many, and the words of those you pick"
            : "None on these dates",
        section: { opening: hasAny ? describeRecords(records) : undefined },
        candidates: records.map(record => ({
            key: record.id,
            label: `${rowDate(record.date, range)} · ${inOwnDirection(quoteOf(record.thought) ?? NOT_QUOTED)}`,
            isPrivate: true,
            row: rowOf(record, range),
        })),
    });
}
