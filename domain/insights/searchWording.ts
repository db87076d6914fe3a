import { RULES } from "../patterns/rules";
import { countOf } from "../text/wording";
import type { PatternReport } from "./patternReport";

/** After about this many days, having no headline is no longer a matter of time. */
const FIRST_MONTHS = 180;

type Words = { title: string; message: string };

const progressOf = (dayCount: number) => `${dayCount} of ${RULES.minDays} days`;
const daysToGo = (dayCount: number) =>
    countOf(RULES.minDays - dayCount, "more day");

/** Where the search stands, for a journal without a headline. */
export function describeSearch({
    dayCount,
    earlySigns,
    table,
}: PatternReport): Words {
    if (dayCount < RULES.minDays)
        return {
            title: progressOf(dayCount),
            message: `Need more data: ${daysToGo(dayCount)} with a check-in, and the search for patterns begins. They needn't be in a row.`,
        };
    if (earlySigns.length > 0)
        return {
            title: countOf(earlySigns.length, "early sign"),
            message:
                dayCount <= FIRST_MONTHS
                    ? "Nothing is firm yet, which is usual in the first months. Many early signs fade, and real ones grow clearer."
                    : "Nothing has passed every test yet. Many early signs fade, and real ones grow clearer.",
        };
    if (!table.hasAnyTag.includes(true))
        return {
            title: "Ready for some tags",
            message:
                "Add what was part of your day when you check in, and Moonpond will see what goes with your mood.",
        };
    return {
        title: "Nothing stands out yet",
        message:
            "No one tag goes clearly with your mood, and that is worth knowing too. If you have a hunch, give it a tag of its own.",
    };
}

/** What Pro would show, said without naming it or overselling it. */
export function describeLocked({
    dayCount,
    headlines,
    earlySigns,
}: PatternReport): Words {
    const charts =
        "longer charts, your mood mix, your weekday rhythm and each tag's average";
    if (dayCount < RULES.minDays)
        return {
            title: progressOf(dayCount),
            message: `Patterns need ${daysToGo(dayCount)} with a check-in, with or without Pro. Until then, Pro shows ${charts}.`,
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
