import { addDays, addMonths, type LocalDate } from "@/domain/dates/localDate";
import { isHardMood } from "@/domain/mood/moodScale";
import type { Suggestion, SuggestionFacts } from "./suggestion";
import { SUGGESTION_RULES } from "./suggestionRules";

const onlyOn = (day: LocalDate, occasion: string) => `${occasion} on ${day}`;

/**
 * Within a month before or after, so that a date from a clock that ran years ahead
 * cannot block a suggestion until then.
 */
const isAnotherDayWithinAMonth = (day: LocalDate, today: LocalDate) =>
    day !== today && today < addMonths(day, 1) && day < addMonths(today, 1);

/** Today has a low or awful check-in, or has none yet and yesterday ended on one. */
const isLowDay = ({ checkIns, latest, today }: SuggestionFacts) =>
    checkIns.some(({ mood }) => isHardMood(mood)) ||
    (latest !== null &&
        latest.localDate >= addDays(today, -1) &&
        isHardMood(latest.mood));

/** The one thing that Home suggests: the first that applies and has not been answered. */
export function chooseSuggestion(facts: SuggestionFacts): Suggestion | null {
    const { today, isHardMoment, past } = facts;
    for (const { offers, ...rule } of SUGGESTION_RULES) {
        const { answered = [], shownOn } = past[rule.kind] ?? {};
        if (isHardMoment && !rule.isSupport) continue;
        if (rule.waitsOutLowDays && isLowDay(facts)) continue;
        if (
            rule.isMonthly &&
            shownOn &&
            isAnotherDayWithinAMonth(shownOn, today)
        )
            continue;
        const offer = [offers(facts) ?? []]
            .flat()
            .find(
                ({ occasion }) =>
                    !answered.includes(occasion) &&
                    !answered.includes(onlyOn(today, occasion))
            );
        if (offer) return { ...rule, ...offer };
    }
    return null;
}

/**
 * What to store as answered when the user opens the suggestion. Null if opening it
 * is no answer.
 */
export function answeredByOpening(
    { onceOpened, occasion }: Suggestion,
    today: LocalDate
): string | null {
    if (!onceOpened) return null;
    return onceOpened === "done" ? occasion : onlyOn(today, occasion);
}
