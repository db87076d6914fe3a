import {
    ESSENTIAL_WORDS,
    GOING_WITHOUT_WORDS,
    HARMFUL_WORDS,
    HARMLESS_PHRASES,
    LESS_WORDS,
    TREATMENT_WORDS,
} from "@/data/essentialWords";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import type { GoalDirection } from "@/domain/entities/goal";
import { fold } from "@/domain/text/fold";
import { isSameName } from "@/domain/text/names";

const anyOf = (words: readonly string[], flags?: string) =>
    new RegExp(`\\b(?:${words.join("|")})\\b`, flags);

const HARMLESS = anyOf(HARMLESS_PHRASES, "g");

function finderOf(words: readonly string[]) {
    const pattern = anyOf(words);
    return (name: string) =>
        pattern.test(fold(name).replace(/[-_]/g, " ").replace(HARMLESS, ""));
}

const namesEssential = finderOf(ESSENTIAL_WORDS);
const saysLess = finderOf(LESS_WORDS);
const namesGoingWithout = finderOf(GOING_WITHOUT_WORDS);
export const namesTreatment = finderOf(TREATMENT_WORDS);
export const namesHarm = finderOf(HARMFUL_WORDS);

/**
 * Whether such a goal may mean less medicine, care, food or sleep: at most "Meds",
 * or at least "Skipped lunch". The user can set one, but the app never offers,
 * prompts or celebrates it.
 */
export function meansLessCare(tagName: string, direction: GoalDirection) {
    const isEssential = namesEssential(tagName);
    const isGoingWithout =
        namesGoingWithout(tagName) || (isEssential && saysLess(tagName));
    return direction === "at-least"
        ? isGoingWithout
        : isEssential && !isGoingWithout;
}

const { exercise, sleep, social, family, outdoors, screenTime } = BUILT_IN_TAGS;

/** No list knows every medicine, so the form chooses a direction only for names that the app itself gave. */
export function usualDirection(tagName: string): GoalDirection | undefined {
    const isNamed = ({ name }: { name: string }) => isSameName(name, tagName);
    if (isNamed(screenTime)) return "at-most";
    return [exercise, sleep, social, family, outdoors].some(isNamed)
        ? "at-least"
        : undefined;
}

/** The form advises asking a doctor for any "at most" goal that it cannot tell is harmless. */
export function needsCaution(tagName: string, direction: GoalDirection) {
    return direction === "at-most"
        ? usualDirection(tagName) !== "at-most"
        : meansLessCare(tagName, direction);
}

/** Under a pattern, the offer of a goal reads as "do this more" or, after lower days, "do this less". */
export function mayOfferGoal(tagName: string, isLower: boolean) {
    return isLower
        ? !meansLessCare(tagName, "at-most")
        : !meansLessCare(tagName, "at-least") && !namesHarm(tagName);
}
