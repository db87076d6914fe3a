import type { BuiltInFeeling } from "@/data/feelings";
import { READY_AMOUNTS } from "@/domain/amounts/amountForm";
import type { Amount } from "@/domain/entities/amount";
import type { Mood, MoodEntry } from "@/domain/entities/moodEntry";
import { createRandom } from "./random";
import type { SampleDay } from "./sample";

const SEED = 97;

/** Earlier words come up more often. "Cosy" and "Foggy" are the user's own. */
const FEELINGS: Record<Mood, (BuiltInFeeling | "Cosy" | "Foggy")[]> = {
    great: [
        "Happy",
        "Grateful",
        "Energetic",
        "Excited",
        "Proud",
        "Loved",
        "Playful",
    ],
    good: ["Content", "Calm", "Happy", "Hopeful", "Cosy", "Focused", "Relaxed"],
    okay: ["Tired", "Calm", "Distracted", "Restless", "Foggy", "Bored"],
    low: ["Anxious", "Tired", "Stressed", "Irritable", "Lonely", "Sad"],
    awful: ["Overwhelmed", "Anxious", "Sad", "Exhausted", "Angry"],
};
const SHORT_NIGHT_MINUTES = 360;
/** Hours slept are typed on at most this many of the latest days. */
const SLEEP_TRACKED_DAYS = 400;

/**
 * Makes the sample's amounts, and fills in each day's check-ins. It has its own
 * randomness, so a change here moves no mood, tag or planted pattern. Hours
 * slept follow the night that lifts the mood, pain lowers it, and coffee goes
 * with nothing.
 */
export function sampleFeelingsAndAmounts(
    updatedAt: string,
    days: readonly SampleDay[]
) {
    const random = createRandom(SEED);
    const picked = (ready: keyof typeof READY_AMOUNTS): Amount => ({
        ...READY_AMOUNTS[ready],
        id: random.id(),
        archived: false,
        position: null,
        updatedAt,
    });
    const sleep = picked("sleep");
    const coffee = picked("coffee");
    const pain = days.some(day => day.pain !== undefined)
        ? picked("pain")
        : null;

    const sleepFrom = days.at(-SLEEP_TRACKED_DAYS)?.date ?? "";

    function feelingsOf(mood: Mood, { sleepMinutes }: SampleDay): string[] {
        const usual = FEELINGS[mood];
        const words = Array.from({ length: random.pick([0, 1, 1, 2, 2]) }, () =>
            random.pick(usual.slice(0, random.between(2, usual.length)))
        );
        if (sleepMinutes < SHORT_NIGHT_MINUTES && random.chance(0.5))
            words.push("Tired");
        return [...new Set(words)];
    }

    /** `checkIns` are those of one day, latest first. */
    function fillIn(day: SampleDay, checkIns: MoodEntry[]): MoodEntry[] {
        return checkIns.map((checkIn, index) => {
            const isFirstOfDay = index === checkIns.length - 1;
            const amounts: MoodEntry["amounts"] = {};
            if (isFirstOfDay && day.date >= sleepFrom && random.chance(0.88))
                amounts[sleep.id] =
                    Math.round(random.normal(day.sleepMinutes, 15) / 30) / 2;
            if (random.chance(isFirstOfDay ? 0.8 : 0.3))
                amounts[coffee.id] = isFirstOfDay
                    ? random.pick([0, 1, 1, 2, 2, 3])
                    : 1;
            if (
                pain &&
                day.pain !== undefined &&
                index === 0 &&
                random.chance(0.85)
            )
                amounts[pain.id] = day.pain;
            return {
                ...checkIn,
                feelings: feelingsOf(checkIn.mood, day),
                amounts,
            };
        });
    }

    return { amounts: [sleep, coffee, ...(pain ? [pain] : [])], fillIn };
}
