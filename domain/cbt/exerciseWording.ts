import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { assessRisk } from "@/domain/risk/assessRisk";
import { excerpt } from "@/domain/text/clip";
import { capitalise } from "@/domain/text/wording";
import { answerTo, isOnlyChoice } from "./answers";
import { type ExerciseId, exerciseIn } from "./content/exercises";
import { countEased, ratingsIn, textIn } from "./exerciseRecords";
import { stepLeftToSort } from "./loggedWorry";

export const EXERCISE_WORDS = {
    untangle: {
        record: "Thought record",
        saved: "Thought record saved",
        past: "Past thoughts",
        start: "Untangle a thought",
        none: "Thoughts that you untangle, here or in a programme, are listed here.",
    },
    "worry-log": {
        record: "Worry",
        saved: "It's in your worry log",
        past: "Past worries",
        start: "Log a worry",
        none: "Worries that you log are listed here.",
    },
} satisfies Record<ExerciseId, Record<string, string>>;

const LONGEST_TITLE = 80;
const LONGEST_FEELING = 30;

const KINDS_OF_WORRY = new Map([
    ["now", "Something to do"],
    ["later", "Planned for later"],
    ["no", "A “what if”"],
]);

export const wordsFor = (attempt: CbtProgress) =>
    EXERCISE_WORDS[exerciseIn(attempt) ?? "untangle"];

/** Words that suggest a crisis are never repeated in a list. */
function quotable(text: string | null, limit: number): string | null {
    return text && assessRisk(text).level !== "crisis"
        ? excerpt(text, limit)
        : null;
}

/** The start of a thought or a worry, in quotes. Null if it must not be repeated. */
export function quoteOf(text: string | null): string | null {
    const words = quotable(text, LONGEST_TITLE);
    return words && `“${words}”`;
}

export function titleOf(attempt: CbtProgress): string {
    const text =
        textIn(attempt, "thought") ??
        textIn(attempt, "worry") ??
        textIn(attempt, "situation");
    return quoteOf(text) || wordsFor(attempt).record;
}

/** A thought's feeling, or what kind of worry it was. */
export function remarkOn(attempt: CbtProgress): string | null {
    if (attempt.status !== "completed") return "Not finished";
    const feeling = quotable(textIn(attempt, "emotion"), LONGEST_FEELING);
    const [canAct = ""] =
        answerTo({ id: "canAct", kind: "choice" }, attempt.answers) ?? [];
    return feeling ? capitalise(feeling) : (KINDS_OF_WORRY.get(canAct) ?? null);
}

/** The button that goes on with a past exercise. Words that suggest a crisis are not offered for sorting. */
export function wayOnFrom(attempt: CbtProgress): string | null {
    if (attempt.status !== "completed") return "Carry on";
    const canSort =
        stepLeftToSort(attempt) !== null && quoteOf(textIn(attempt, "worry"));
    return canSort ? "Sort it now" : null;
}

function describeEasing(exercise: ExerciseId, attempts: CbtProgress[]) {
    const { rated, eased } = countEased(attempts.map(ratingsIn));
    if (rated === 0) return null;
    const subject = exercise === "untangle" ? "The feeling" : "The worry";
    if (eased === 0)
        return `${subject} hasn't eased straight away, and that is no failure.`;
    if (rated === 1) return `${subject} eased when you last rated it.`;
    const share = eased === rated ? "each" : eased;
    return `${subject} eased ${share} of the last ${rated} times you rated it.`;
}

function describeWhatIfs(attempts: CbtProgress[]) {
    const countChoices = (choice: string) =>
        attempts.filter(({ answers }) =>
            isOnlyChoice("canAct", choice, answers)
        ).length;
    const whatIfs = countChoices("no");
    const sorted = whatIfs + countChoices("now") + countChoices("later");
    if (sorted < 2) return null;
    return whatIfs === 0
        ? `You could act on each of the last ${sorted} that you sorted.`
        : `Of the last ${sorted} that you sorted, ${whatIfs === 1 ? "1 was a “what if”" : `${whatIfs} were “what ifs”`}.`;
}

/** What the latest attempts show, in a sentence or two. Empty if they show nothing yet. */
export function describeRecent(
    exercise: ExerciseId,
    attempts: CbtProgress[]
): string {
    return [describeEasing(exercise, attempts), describeWhatIfs(attempts)]
        .filter(Boolean)
        .join(" ");
}
