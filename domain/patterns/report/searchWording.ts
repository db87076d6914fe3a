import { RULES } from "@/domain/patterns/rules";
import { countOf } from "@/domain/text/wording";
import { isInUse, type PatternReport } from "./patternReport";

/** After about this many days, having no headline is no longer a matter of time. */
const FIRST_MONTHS = 180;

type Words = { title: string; message: string };

const progressOf = (dayCount: number) => `${dayCount} of ${RULES.minDays} days`;
const daysToGo = (dayCount: number) =>
    countOf(RULES.minDays - dayCount, "more day");

/** Says how the search for patterns is going, for someone with no headline yet. */
export function describeSearch({
    dayCount,
    earlySigns,
    patterns,
    table,
}: PatternReport): Words {
    if (dayCount < RULES.minDays)
        return {
            title: progressOf(dayCount),
            message: `Need more data for patterns: ${daysToGo(dayCount)}, in a row or not.`,
        };
    if (earlySigns.length > 0)
        return {
            title: countOf(earlySigns.length, "early sign"),
            message:
                dayCount <= FIRST_MONTHS
                    ? "Nothing is firm yet, which is usual in the first months."
                    : "Nothing is firm yet. Many early signs fade, and real ones grow clearer.",
        };
    if (!table.hasAnyTag.includes(true))
        return {
            title: "Ready for some tags",
            message: "Add what was part of your day when you check in.",
        };
    // The tags may be only days old although there are years of check-ins, as after
    // an import.
    const pairedDays = Math.max(
        ...patterns.filter(isInUse).map(({ sameDay }) => sameDay.n)
    );
    if (pairedDays < RULES.minDays)
        return {
            title: progressOf(pairedDays),
            message: `Need more data since your tags began: ${daysToGo(pairedDays)}, in a row or not.`,
        };
    return {
        title: "Nothing stands out yet",
        message:
            "No tag goes clearly with your mood so far. Have a hunch? Give it a tag.",
    };
}

/** Says what Pro would show, without naming any pattern or promising too much. */
export function describeLocked({
    dayCount,
    headlines,
    earlySigns,
}: PatternReport): Words {
    const charts = "longer charts and your mood by tag";
    if (dayCount < RULES.minDays)
        return {
            title: progressOf(dayCount),
            message: `Pro shows ${charts} now, and looks for patterns after ${daysToGo(dayCount)}.`,
        };
    if (headlines.length > 0)
        return {
            title: `${countOf(headlines.length, "pattern")} found`,
            message: `From your ${countOf(dayCount, "day")} so far. Pro shows ${headlines.length === 1 ? "it" : "them"}, with ${charts}.`,
        };
    const signs =
        earlySigns.length > 0
            ? `${countOf(earlySigns.length, "early sign")} that may yet fade, `
            : "";
    return {
        title: "No patterns found yet",
        message: `Nothing is firm after ${countOf(dayCount, "day")}. For now, Pro shows ${signs}${charts}.`,
    };
}
