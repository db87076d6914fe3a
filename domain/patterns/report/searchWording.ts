import { confidenceOf, isHardToTell } from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import { countOf, listOf } from "@/domain/text/wording";
import { isInUse, type PatternReport } from "./patternReport";
import { LABELS } from "./patternWording";

type Words = { title: string; message: string };

const progressOf = (dayCount: number) => `${dayCount} of ${RULES.minDays} days`;
const daysToGo = (dayCount: number) =>
    countOf(RULES.minDays - dayCount, "more day");

const countEarly = (signs: PatternReport["earlySigns"]) =>
    signs.filter(({ lead }) => !isHardToTell(lead)).length;

/** Says how the search for patterns is going, for someone with no finding yet. */
export function describeSearch({
    dayCount,
    earlySigns,
    patterns,
}: PatternReport): Words {
    if (dayCount < RULES.minDays)
        return {
            title: progressOf(dayCount),
            message: `Need more data for patterns: ${daysToGo(dayCount)}, in a row or not.`,
        };
    const early = countEarly(earlySigns);
    if (early > 0)
        return {
            title: countOf(early, "early sign"),
            message:
                dayCount <= RULES.firstMonths
                    ? "Nothing is firm yet, which is usual in the first months."
                    : "Nothing is firm yet. Many early signs fade, and real ones grow clearer.",
        };
    if (earlySigns.length > 0)
        return {
            title: "Nothing is firm yet",
            message: `${countOf(earlySigns.length, "thing goes", "things go")} with your mood, but something else may be the reason.`,
        };
    const inUse = patterns.filter(isInUse);
    if (inUse.length === 0)
        return {
            title: "Ready for some tags",
            message: "Choose what was part of your day when you check in.",
        };
    // The tags may be only days old although there are years of check-ins, as after
    // an import.
    const pairedDays = Math.max(...inUse.map(({ sameDay }) => sameDay.n));
    if (pairedDays < RULES.minDays)
        return {
            title: progressOf(pairedDays),
            message: `Need more data since your tags began: ${daysToGo(pairedDays)}, in a row or not.`,
        };
    return {
        title: "Nothing stands out yet",
        message: `In ${countOf(dayCount, "day")}, nothing that you track has gone clearly with your mood. Moonpond looks again after every check-in.`,
    };
}

/** Says what Pro would show, without naming any pattern or promising too much. */
export function describeLocked({
    dayCount,
    headlines,
    gaps,
    earlySigns,
}: PatternReport): Words {
    const charts = "longer charts and your mood by tag";
    if (dayCount < RULES.minDays)
        return {
            title: progressOf(dayCount),
            message: `Pro shows ${charts} now, and looks for patterns after ${daysToGo(dayCount)}.`,
        };

    const all = [...headlines, ...gaps].map(each => confidenceOf(each.tested));
    const firm = all.filter(confidence => confidence !== "possible");
    if (firm.length > 0) {
        const counts = (["solid", "likely"] as const).flatMap(tier => {
            const count = firm.filter(each => each === tier).length;
            return count > 0 ? `${count} rated ${LABELS[tier]}` : [];
        });
        return {
            title: `${countOf(firm.length, "pattern is", "patterns are")} waiting`,
            message: `${listOf(counts)}, from your ${countOf(dayCount, "day")} so far. Pro shows ${firm.length === 1 ? "it" : "them"}, with ${charts}.`,
        };
    }
    const unsure = all.length + countEarly(earlySigns);
    const signs =
        unsure > 0
            ? `${countOf(unsure, "early sign")} that may yet fade, `
            : "";
    return {
        title: "No firm patterns yet",
        message: `Moonpond has looked at ${countOf(dayCount, "day")}. For now, Pro shows ${signs}${charts}.`,
    };
}
