// A diary is what a table or another app's file holds: check-ins whose tags and
// amounts have names instead of ids, and whose dates and moods may still depend
// on the user's answers.
import type { ClockTime, DateRange, LocalDate } from "@/domain/dates/localDate";
import type { Amount } from "@/domain/entities/amount";
import type { Records } from "@/domain/entities/entities";
import type { Mood, MoodEntry } from "@/domain/entities/moodEntry";
import type { LeftBehind, Skipped } from "./skipped";

export const DATE_ORDERS = ["day-first", "month-first", "year-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a written date means under each order, if any. */
export type DateReadings = Record<DateOrder, LocalDate | null>;

export type DiaryTag = { name: string; group?: string };

/** Without more than a name, it is a plain number that is averaged over a day. */
export type DiaryAmount = Pick<Amount, "name"> &
    Partial<Pick<Amount, "id" | "kind" | "unit" | "perDay">>;

/** What a check-in holds besides its date, time and mood. */
export type Details = {
    intensity: number | null;
    tags: DiaryTag[];
    feelings: string[];
    amounts: { amount: DiaryAmount; value: number }[];
    note: string | null;
};

/** The details that count towards the limits. */
export type Lists = Pick<Details, "tags" | "feelings" | "amounts">;

export type DiaryRow = Details & {
    source: Omit<Skipped, "reason">;
    /** A `detail` is added to a check-in of its day, and an `other` is skipped. */
    kind: "check-in" | "detail" | "other";
    date: DateReadings;
    writtenDate: string;
    localTime: ClockTime | null;
    /** What stood in place of a clock time, such as "Morning". */
    unreadTime: string;
    /** Orders a day's check-ins that have no time: 0 is the morning. */
    partOfDay: number;
    /**
     * A mood where the file leaves no doubt. Otherwise the names or the number
     * that were written for it, which may be none.
     */
    mood: Mood | string[];
    /** Only a row of our own check-in table has these. */
    own: Pick<MoodEntry, "id" | "createdAt" | "updatedAt"> | null;
};

export type DateQuestion = {
    /** A date from the file that the choices read differently. */
    example: string;
    /** `unread` counts the rows that have a date only under another order. */
    choices: { order: DateOrder; range: DateRange; unread: number }[];
    proposal: DateOrder | null;
    /** The proposal is sure enough that the user is not asked. */
    isSettled: boolean;
};

/** The numbers at the two ends of a scale of moods. Either may be the higher. */
export type Scale = { worst: number; best: number };

export type MoodChoice = Mood | "skip";

/** One of the different things that a file has written for a mood. */
export type WrittenMood = {
    name: string;
    count: number;
    /** Set if the name is a number. */
    value: number | null;
    proposal: MoodChoice | null;
};

export type Diary = {
    /** The app that wrote the file, such as "Daylio". Null for any other table. */
    app: string | null;
    rows: DiaryRow[];
    dates: DateQuestion;
    moods: WrittenMood[];
    /** Proposed for the moods that are numbers. Null if there are none. */
    scale: Scale | null;
    /** Tags, groups and amounts that the file holds as whole records. */
    records: Partial<Pick<Records, "ActivityTag" | "TagGroup" | "Amount">>;
    /** Everything but rows that the import will not bring. */
    leftBehind: LeftBehind[];
};

/** Where there is no answer, the diary's proposal holds. */
export type ImportAnswers = {
    dateOrder: DateOrder | null;
    scale: Scale | null;
    /** By name. Null where the user has turned a proposal down and not yet chosen. */
    moods: ReadonlyMap<string, MoodChoice | null>;
    /** For rows without a time that meet different check-ins on their days. The proposal is to add them. */
    onClash?: "add" | "replace";
};

export const NO_ANSWERS: ImportAnswers = {
    dateOrder: null,
    scale: null,
    moods: new Map(),
};

export function inEveryOrder(date: LocalDate | null): DateReadings {
    return { "day-first": date, "month-first": date, "year-first": date };
}

export const NO_DATE = inEveryOrder(null);

export function hasDate(readings: DateReadings): boolean {
    return DATE_ORDERS.some(order => readings[order] !== null);
}

export function joinDetails(parts: readonly Partial<Details>[]): Details {
    const all: Details = {
        intensity: null,
        tags: [],
        feelings: [],
        amounts: [],
        note: null,
    };
    for (const { intensity = null, tags, feelings, amounts, note } of parts) {
        all.intensity ??= intensity;
        if (tags?.length) all.tags = all.tags.concat(tags);
        if (feelings?.length) all.feelings = all.feelings.concat(feelings);
        if (amounts?.length) all.amounts = all.amounts.concat(amounts);
        if (note) all.note = all.note ? `${all.note}\n\n${note}` : note;
    }
    return all;
}
