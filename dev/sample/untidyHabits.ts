import { CUSTOM_TAG_NAMES } from "./checkInWords";
import { createRandom } from "./random";
import { SAMPLE_SIZES } from "./sample";

export type UntidyHabit = {
    name: string;
    /** Its chance on a weekday, and at the weekend if that differs. */
    chance: number;
    weekend?: number;
    /** What it does to the day's mood. */
    lift?: number;
    /** In days before today. Without them it has always been there, and still is. */
    began?: number;
    ended?: number;
    archived?: boolean;
};

const SEED = 5;
const YEAR = 365;
/** Outdoors and sleep, which follow other things, and so are not listed. */
const OTHER_TAGS = 2;

/** The habits that do something to mood, and those that show an awkward case. */
const NOTABLE: UntidyHabit[] = [
    { name: "exercise", chance: 0.33, weekend: 0.38, lift: 0.6 },
    { name: "social", chance: 0.2, weekend: 0.42, lift: 0.45 },
    { name: "work", chance: 0.85, weekend: 0.04 },
    { name: "family", chance: 0.14, weekend: 0.4 },
    { name: "screen time", chance: 0.28 },
    // Too small or too rare for a link.
    { name: "reading", chance: 0.2, weekend: 0.3, lift: 0.19 },
    { name: "swim", chance: 0.02, weekend: 0.03, lift: 0.65 },
    { name: "argument", chance: 0.012, lift: -0.95 },
    { name: "baking", chance: 0.01, weekend: 0.05, lift: 0.3 },
    { name: "dentist", chance: 0.005, weekend: 0, lift: -0.85 },
    // Too new to be sure of.
    { name: "choir", chance: 0.16, lift: 0.65, began: 125 },
    { name: "deadline", chance: 0.25, weekend: 0.05, lift: -0.6, began: 170 },
    { name: "vitamin D", chance: 1, began: 45 },
    { name: "sauna", chance: 0.3, lift: 0.4, began: 10 },
    {
        name: "night shift",
        chance: 0.15,
        lift: -0.5,
        ended: 7 * YEAR,
        archived: true,
    },
];

/** Most tags are rare, and about half begin late or are given up. None moves mood. */
function idleHabits(count: number): UntidyHabit[] {
    const random = createRandom(SEED);
    const { days } = SAMPLE_SIZES.decade;
    return CUSTOM_TAG_NAMES.filter(
        name => !NOTABLE.some(habit => habit.name === name)
    )
        .slice(0, count)
        .map((name, index) => {
            const began = random.chance(0.45)
                ? random.between(200, days)
                : days;
            const ended = random.chance(0.35)
                ? Math.max(0, began - random.between(YEAR, 4 * YEAR))
                : 0;
            const chance = (0.2 * (0.4 + random.next())) / (index + 1) ** 0.8;
            const archived = ended > 2 * YEAR && random.chance(0.2);
            return { name, chance, began, ended, archived };
        });
}

export const UNTIDY_HABITS = [
    ...NOTABLE,
    ...idleHabits(SAMPLE_SIZES.decade.tags - NOTABLE.length - OTHER_TAGS),
];
