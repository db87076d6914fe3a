import type { ClockTime, DateRange, LocalDate } from "@/domain/dates/localDate";
import type { Mood, MoodEntry } from "@/domain/entities/moodEntry";
import { Refusal } from "@/domain/errors/Refusal";
import { countEach } from "@/domain/lists/countEach";
import { listOf } from "@/domain/text/wording";
import type { Skipped } from "./skipped";

export const DATE_ORDERS = ["day-first", "month-first", "year-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a written date means under each order, if any. */
export type DateReadings = Record<DateOrder, LocalDate | null>;

/** A check-in as a table or another app has it: tags and amounts by name. */
type DiaryCheckIn = {
    localDate: LocalDate;
    localTime: ClockTime | null;
    mood: Mood;
    intensity: number | null;
    tags: string[];
    feelings: string[];
    /** Only our own table knows an amount's id. */
    amounts: { id?: string; name: string; value: number }[];
    note: string | null;
    /** Only a row of our own check-in table has these. */
    own: Pick<MoodEntry, "id" | "createdAt" | "updatedAt"> | null;
};

/** A row whose date and mood may still depend on the user's answers. */
export type DiaryRow = Omit<DiaryCheckIn, "localDate" | "mood"> & {
    source: Omit<Skipped, "reason">;
    date: DateReadings;
    mood: Mood | { unknown: string } | null;
};

type DateChoice = { order: DateOrder; range: DateRange };
export type DateQuestion = { example: string; choices: DateChoice[] };
export type MoodQuestion = { name: string; count: number };

export type Diary = {
    format: "daylio-csv" | "daylio-backup" | "moonpond-csv" | "csv";
    rows: DiaryRow[];
    dateOrder: DateOrder | DateQuestion;
    /** Rows that are kept without the time that they were given. */
    unreadTimes: number;
};

export type ImportAnswers = {
    dateOrder: DateOrder | null;
    moods: ReadonlyMap<string, Mood>;
};

export const NO_ANSWERS: ImportAnswers = { dateOrder: null, moods: new Map() };

export function inEveryOrder(date: LocalDate | null): DateReadings {
    return { "day-first": date, "month-first": date, "year-first": date };
}

export function hasDate(readings: DateReadings): boolean {
    return DATE_ORDERS.some(order => readings[order] !== null);
}

export function dateQuestionOf({ dateOrder }: Diary): DateQuestion | null {
    return typeof dateOrder === "string" ? null : dateOrder;
}

/** The mood names that only the user can place: numbers in order, then the most used. */
export function moodQuestionsOf({ rows }: Diary): MoodQuestion[] {
    const counts = countEach(
        rows.flatMap(({ mood, date }) =>
            mood && typeof mood !== "string" && hasDate(date)
                ? mood.unknown
                : []
        )
    );
    const rank = ({ name }: MoodQuestion) =>
        Number.isNaN(Number(name)) ? -Number.MAX_VALUE : Number(name);
    return Array.from(counts, ([name, count]) => ({ name, count })).sort(
        (a, b) => rank(b) - rank(a) || b.count - a.count
    );
}

function settleOrder({ dateOrder }: Diary, answers: ImportAnswers): DateOrder {
    if (typeof dateOrder === "string") return dateOrder;
    if (answers.dateOrder) return answers.dateOrder;
    throw new Refusal(
        `A date like ${dateOrder.example} can be read more than one way. Say which part comes first.`
    );
}

/** Refuses while a question is open, since nothing is ever guessed. */
export function settleDiary(diary: Diary, answers: ImportAnswers) {
    const order = settleOrder(diary, answers);
    const open = moodQuestionsOf(diary).filter(
        ({ name }) => !answers.moods.has(name)
    );
    if (open.length > 0) {
        const names = listOf(open.map(({ name }) => `“${name}”`));
        throw new Refusal(`Choose a face for these moods first: ${names}.`);
    }

    const checkIns: DiaryCheckIn[] = [];
    const skipped: Skipped[] = [];
    const ownIds = new Set<string>();
    for (const row of diary.rows) {
        const {
            source,
            date,
            localTime,
            mood: written,
            intensity,
            tags,
            feelings,
            amounts,
            note,
        } = row;
        const localDate = date[order];
        const mood =
            written && typeof written !== "string"
                ? answers.moods.get(written.unknown)
                : written;
        if (!localDate) skipped.push({ ...source, reason: "bad-date" });
        else if (!mood) skipped.push({ ...source, reason: "no-mood" });
        else {
            // A row that was copied in a spreadsheet is a check-in of its own.
            const own = row.own && ownIds.has(row.own.id) ? null : row.own;
            if (own) ownIds.add(own.id);
            checkIns.push({
                localDate,
                localTime,
                mood,
                intensity,
                tags,
                feelings,
                amounts,
                note,
                own,
            });
        }
    }
    return { checkIns, skipped };
}
