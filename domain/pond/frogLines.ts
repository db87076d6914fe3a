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

/** What was done today, if anything. */
function freshFact({ today, week, goals }: FrogFacts, day: number): string {
    const fresh = listNoticed(week, goals, today).filter(
        each => each.isFromToday
    );
    return lineFor(
        fresh.map(each => each.words),
        day
    );
}

const weekFacts = (facts: FrogFacts) => [
    ...listNoticed(facts.week, facts.goals, facts.today).map(
        each => each.words
    ),
    ...noticeCheckIns(facts),
];

function withAside(fact: string, { today, visitors }: FrogFacts, day: number) {
    const names = listSitters(visitors, today).map(id => VISITORS[id].name);
    const seenBy = (witness: string) =>
        `${fact} ${lineFor(ASIDES, day).replace("{visitor}", witness)}`;
    const line = seenBy(lineFor(names, day).toLowerCase() || "pond");
    return lengthOf(line) > LONGEST_LINE ? seenBy("pond") : line;
}

/** Someone who has been writing or breathing has not been away, with or without a check-in. */
function hasBeenAway({ today, latest, week }: FrogFacts): boolean {
    if (!latest) return false;
    return [
        latest.localDate,
        ...Object.values(week).map(each => each.lastOn),
    ].every(day => !day || daysBetween(day, today) > BREAK_DAYS);
}

function firstLine(facts: FrogFacts, day: number): string {
    const { today, latest, streak, visitors } = facts;
    if (hasBeenAway(facts)) return pairFor(WELCOMES_BACK, REASSURANCES, day);
    const newcomer = newcomerOn(visitors, today);
    if (newcomer) return `${describeArrival(newcomer)}!`;
    if (!latest && visitors.length === 0)
        return "Hello! Each day you check in lights a firefly.";

    const fresh = freshFact(facts, day);
    if (latest?.localDate !== today)
        return fresh ? withAside(fresh, facts, day) : lineFor(GREETINGS, day);

    const nextLily = milestoneAfter(streak.best);
    if (nextLily === streak.length + 1 && streak.best === streak.length)
        return `${streak.length} days in a row. One more, and a lily opens.`;
    const fact = fresh || (day % 3 === 0 && lineFor(weekFacts(facts), day / 3));
    return fact ? withAside(fact, facts, day) : lineFor(MUSINGS, day);
}

/**
 * What the frog says on Home, and then to each tap. No guilt about a missed
 * day, and no cheer at a bad one.
 */
export function frogLines(facts: FrogFacts): string[] {
    const { today, latest, frogName } = facts;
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
        ...weekFacts(facts),
        `The moon is ${describeMoon(facts.moonPhase)} tonight. I checked.`,
        // From half-way round, so that taps do not give away tomorrow's line.
        ...MUSINGS.map((_, index) => lineFor(MUSINGS, day + 15 + index)),
    ];
}
