import { DAYS_PER_WEEK } from "@/domain/dates/localDate";
import { tidyName } from "@/domain/text/names";
import type { GoalForm } from "./goalForm";

const NUMBERS = ["one", "two", "three", "four", "five", "six", "seven"];
const DAY = "(?:day|night|morning|evening)";
const WEEK = "(?: (?:a|per|each|every|this) week|/week)";

/** How often, at the end of a title: ", five nights", " at most twice a week" or " every day". */
const HOW_OFTEN = new RegExp(
    "[\\s,:;(–—-]+(?:for |on )?" +
        "(?:(at least)\\s|(at most|no more than|max)\\s)?" +
        `(?:([1-7]|${NUMBERS.join("|")})(?: ${DAY}s?| times| ?x)${WEEK}?` +
        `|(once|twice)${WEEK}|every ${DAY}|daily)[).!]*$`,
    "i"
);

function daysIn(count: string | undefined): number {
    if (!count) return DAYS_PER_WEEK;
    const word = count.toLowerCase();
    const place = Math.max(
        NUMBERS.indexOf(word),
        ["once", "twice"].indexOf(word)
    );
    return place < 0 ? Number(word) : place + 1;
}

/** What an entry's title says of a goal, for the form to start with. It guesses no direction. */
export function goalFromTitle(title: string): Partial<GoalForm> {
    const whole = tidyName(title);
    const found = HOW_OFTEN.exec(whole);
    if (!found) return { name: whole };
    const [, atLeast, atMost, number, onceOrTwice] = found;
    return {
        name: whole.slice(0, found.index),
        days: daysIn(number ?? onceOrTwice),
        ...(atLeast && { direction: "at-least" }),
        ...(atMost && { direction: "at-most" }),
    };
}
