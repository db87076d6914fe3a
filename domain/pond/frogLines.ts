import {
    ASIDES,
    COMPANY,
    GREETINGS,
    HARD_DAY_OPENINGS,
    MUSINGS,
    REASSURANCES,
    WELCOMES_BACK,
} from "@/data/pond/frogLines";
import { VISITORS } from "@/data/pond/visitors";
import {
    dayNumber,
    daysBetween,
    type LocalDate,
    weekOf,
} from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import type { Visitor } from "@/domain/entities/visitor";
import type { GoalProgress } from "@/domain/goals/goalWeeks";
import { sumOf } from "@/domain/lists/sumOf";
import { type DayMood, isHardMood } from "@/domain/mood/moodScale";
import { milestoneAfter } from "@/domain/streak/milestones";
import type { Streak } from "@/domain/streak/streak";
import { lengthOf } from "@/domain/text/length";
import { BREAK_DAYS, describeArrival, newcomerOn } from "./arrivals";
import { describeMoon } from "./moon";
import { listNoticed, thisWeek, type WeekSoFar } from "./noticed";
import { listSitters } from "./seating";

export type FrogFacts = {
    today: LocalDate;
    latest: Pick<MoodEntry, "localDate" | "mood"> | null;
    streak: Streak;
    /** The last 30 days. */
    month: readonly DayMood[];
    week: WeekSoFar;
    goals: readonly GoalProgress[];
    visitors: readonly Visitor[];
    frogName: string | null;
    moonPhase: number;
    isHardMoment: boolean;
    /** From `morningAfterWords`. */
    morningAfter: string | null;
};

/** About what three lines of the bubble hold. */
const LONGEST_LINE = 56;

/** A different one each day, until the list comes round. */
const lineFor = (lines: readonly string[], day: number) =>
    lines[day % lines.length] ?? "";

const pairFor = (first: string[], second: string[], day: number) =>
    `${lineFor(first, day)} ${lineFor(second, day)}`;

function noticeCheckIns({ month, today }: FrogFacts): string[] {
    const { from } = weekOf(today);
    const days = month.filter(({ localDate }) => localDate >= from);
    const count = sumOf(days, day => day.count);
    return count >= 3 ? [thisWeek(count, "check-in")] : [];
}

/** One true thing: always if it was done today, and otherwise on one day in three. */
function remark(facts: FrogFacts, day: number): string | undefined {
    const { today, week, goals, visitors } = facts;
    const noticed = listNoticed(week, goals, today);
    const fresh = noticed.filter(each => each.isFromToday);
    const others = [
        ...noticed.map(each => each.words),
        ...noticeCheckIns(facts),
    ];
    const fact =
        fresh.length > 0
            ? lineFor(
                  fresh.map(each => each.words),
                  day
              )
            : day % 3 === 0 && lineFor(others, day / 3);
    if (!fact) return undefined;

    const names = listSitters(visitors, today).map(id => VISITORS[id].name);
    const seenBy = (witness: string) =>
        `${fact} ${lineFor(ASIDES, day).replace("{visitor}", witness)}`;
    const line = seenBy(lineFor(names, day).toLowerCase() || "pond");
    return lengthOf(line) > LONGEST_LINE ? seenBy("pond") : line;
}

function firstLine(facts: FrogFacts, day: number): string {
    const { today, latest, streak, visitors } = facts;
    const newcomer = newcomerOn(visitors, today);
    if (newcomer) return `${describeArrival(newcomer)}!`;
    if (!latest && visitors.length === 0)
        return "Hello! Each day you check in lights a firefly.";
    if (!latest) return remark(facts, day) ?? lineFor(GREETINGS, day);

    const daysSince = daysBetween(latest.localDate, today);
    if (daysSince > BREAK_DAYS)
        return pairFor(WELCOMES_BACK, REASSURANCES, day);
    if (daysSince > 0) return lineFor(GREETINGS, day);

    const nextLily = milestoneAfter(streak.best);
    if (nextLily === streak.length + 1 && streak.best === streak.length)
        return `${streak.length} days in a row. One more, and a lily opens.`;
    return remark(facts, day) ?? lineFor(MUSINGS, day);
}

/**
 * What the frog says on Home, and then to each tap. No guilt about a missed
 * day, and no cheer at a bad one.
 */
export function frogLines(facts: FrogFacts): string[] {
    const { today, latest, week, goals, frogName } = facts;
    const day = dayNumber(today);
    // With a morning after, today's mood is from the small hours and no longer news.
    if (latest?.localDate === today && isHardMood(latest.mood))
        return [
            facts.morningAfter ?? pairFor(HARD_DAY_OPENINGS, COMPANY, day),
            ...COMPANY,
        ];
    if (facts.isHardMoment)
        return ["I'm here with you. Take your time.", ...COMPANY];
    if (facts.morningAfter) return [facts.morningAfter, ...COMPANY];

    return [
        firstLine(facts, day),
        frogName
            ? `${frogName}, at your service.`
            : "I have no name yet. Will you think of one?",
        ...listNoticed(week, goals, today).map(each => each.words),
        ...noticeCheckIns(facts),
        `The moon is ${describeMoon(facts.moonPhase)} tonight. I checked.`,
        // From half-way round, so that taps do not give away tomorrow's line.
        ...MUSINGS.map((_, index) => lineFor(MUSINGS, day + 15 + index)),
    ];
}
