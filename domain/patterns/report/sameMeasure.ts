import {
    type DailyTable,
    type Factor,
    valuesOf,
} from "@/domain/patterns/dailyTable";
import type { Finding, Tested } from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import { pearson, sumPairs } from "@/domain/statistics/correlation";

type Told = { pattern: { factor: Factor }; finding: Finding; tested: Tested };

/** Two numbers with this r between them are taken to measure one thing. */
const SAME_MEASURE_R = 0.8;

/**
 * Hours slept and the watch's sleep can both pass their tests, if each is missing
 * on different days. Only the first of such a pair is kept, so pass the surest first.
 */
export function eachMeasureOnce<Answer extends Told>(
    answers: readonly Answer[],
    table: DailyTable
): Answer[] {
    const kept: Answer[] = [];
    for (const answer of answers)
        if (!kept.some(other => saySameThing(answer, other, table)))
            kept.push(answer);
    return kept;
}

function saySameThing(one: Told, other: Told, { dates }: DailyTable) {
    const [a, b] = [one.pattern.factor, other.pattern.factor];
    if (a.kind === "tag" || b.kind === "tag") return false;
    if (one.finding.lag !== other.finding.lag) return false;
    const sums = sumPairs(valuesOf(a, dates.length), valuesOf(b, dates.length));
    const agree = one.tested.effect * other.tested.effect > 0;
    return (
        agree &&
        sums.n >= RULES.minDays &&
        (pearson(sums) ?? 0) >= SAME_MEASURE_R
    );
}
