import type { Queries } from "@/database/database";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Random } from "./random";

/** How much each sample holds. `month` and `year` are the benchmarks' baselines. */
export const SAMPLE_SIZES = {
    month: {
        days: 30,
        streak: 30,
        checkIns: 30,
        tags: 10,
        entries: 30,
        messages: 60,
    },
    season: {
        days: 122,
        streak: 12,
        checkIns: 170,
        tags: 10,
        entries: 40,
        messages: 100,
    },
    year: {
        days: 365,
        streak: 170,
        checkIns: 1000,
        tags: 50,
        entries: 300,
        messages: 3000,
    },
    decade: {
        days: 3653,
        streak: 1700,
        checkIns: 10_000,
        tags: 120,
        entries: 3000,
        messages: 30_000,
    },
};

export type SampleName = keyof typeof SAMPLE_SIZES;

/** The decade is as untidy as a real diary. The others have a few strong effects, which tests rely on. */
export const isUntidy = (size: Sample["size"]) => size === SAMPLE_SIZES.decade;

/** One day of the made-up life that all the sample's records tell of. */
export type SampleDay = {
    date: LocalDate;
    /** How the day really was, near 1 to 5. Check-ins scatter around it. */
    mood: number;
    /** The night that ended this morning. */
    sleepMinutes: number;
    /** From 0 to 10, once it is tracked. */
    pain?: number;
    /** Tag names. */
    habits: string[];
    hasCheckIn: boolean;
};

export type Sample = {
    size: (typeof SAMPLE_SIZES)[SampleName];
    /** Oldest first, ending yesterday. */
    days: SampleDay[];
    today: LocalDate;
    random: Random;
};

export type Seeder = (tx: Queries, sample: Sample) => Promise<void>;
