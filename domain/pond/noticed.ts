import type { LocalDate } from "@/domain/dates/localDate";
import {
    meansLessCare,
    namesHarm,
    namesTreatment,
} from "@/domain/goals/goalSafety";
import { statusOf } from "@/domain/goals/goalTargets";
import { type GoalProgress, hasTagOn } from "@/domain/goals/goalWeeks";
import { lengthOf } from "@/domain/text/length";
import { capitalise, formatCount } from "@/domain/text/wording";

export type Tally = {
    count: number;
    /** Looks back seven days, so it may be before Monday. */
    lastOn: LocalDate | null;
};

/** From Monday to today, like a goal's week. */
export type WeekSoFar = Record<
    "breathing" | "grounding" | "thoughts" | "entries",
    Tally
>;

export type Noticed = { words: string; isFromToday: boolean };

/** A longer name would not fit the frog's bubble. */
const LONGEST_TAG = 14;
// prettier-ignore
const NUMBERS = ["no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"];

const NOUNS: Record<keyof WeekSoFar, [one: string, many: string]> = {
    thoughts: ["thought untangled", "thoughts untangled"],
    entries: ["entry written", "entries written"],
    breathing: ["pause to breathe", "pauses to breathe"],
    grounding: ["round of grounding", "rounds of grounding"],
};

const spelt = (count: number, one: string, many = `${one}s`) =>
    `${NUMBERS[count] ?? formatCount(count)} ${count === 1 ? one : many}`;

export const thisWeek = (count: number, one: string, many?: string) =>
    `${capitalise(spelt(count, one, many))} this week.`;

/** Only a goal to do more of something that is safe to cheer, and to show to whoever sees Home. */
function noticeGoal({ goal, tag, weeks }: GoalProgress, today: LocalDate) {
    const week = weeks.at(-1);
    const isSpeakable =
        goal.direction === "at-least" &&
        statusOf(goal) === "running" &&
        !meansLessCare(tag.name, goal.direction) &&
        !namesHarm(tag.name) &&
        !namesTreatment(tag.name);
    if (!isSpeakable || !week?.daysWith) return [];
    const name =
        lengthOf(tag.name) > LONGEST_TAG ? "Your goal" : capitalise(tag.name);
    return {
        words: `${name}: ${spelt(week.daysWith, "day")} this week.`,
        isFromToday: hasTagOn(week, today),
    };
}

/** What the user did this week besides checking in. */
export function listNoticed(
    week: WeekSoFar,
    goals: readonly GoalProgress[],
    today: LocalDate
): Noticed[] {
    const kinds = Object.keys(NOUNS) as (keyof WeekSoFar)[];
    return [
        ...kinds
            .filter(kind => week[kind].count > 0)
            .map(kind => ({
                words: thisWeek(week[kind].count, ...NOUNS[kind]),
                isFromToday: week[kind].lastOn === today,
            })),
        ...goals.flatMap(goal => noticeGoal(goal, today)),
    ];
}
