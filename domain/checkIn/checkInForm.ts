import { z } from "zod";
import {
    addDays,
    type ClockTime,
    type LocalDate,
    momentOf,
    MS_PER_MINUTE,
    toInstant,
} from "@/domain/dates/localDate";
import {
    type Mood,
    type MoodEntry,
    moodEntrySchema,
    MOODS,
} from "@/domain/entities/moodEntry";
import { STARTING_INTENSITY } from "@/domain/feelings/intensity";
import { lengthOf } from "@/domain/text/length";

const NOTE_LIMIT = 500;

/** Until this time, a check-in may well be meant for the evening before. */
const SMALL_HOURS_END: ClockTime = "04:00";

const HOUR_MS = 60 * MS_PER_MINUTE;

export type Moment = Pick<MoodEntry, "localDate" | "localTime">;

/** What the form learns its usual feelings and values from. */
export type RecentCheckIn = Pick<MoodEntry, "mood" | "feelings" | "amounts">;

/** An imported note may be longer. It is never cut, so it has no limit. */
export function noteLimitFor(saved: MoodEntry | null): number | undefined {
    return lengthOf(saved?.note ?? "") > NOTE_LIMIT ? undefined : NOTE_LIMIT;
}

export function checkInFormSchema(noteLimit = Infinity) {
    return moodEntrySchema
        .pick({
            id: true,
            localDate: true,
            localTime: true,
            intensity: true,
            tagIds: true,
            feelings: true,
            amounts: true,
        })
        .extend({
            mood: z.enum(MOODS, "Choose the face that fits best."),
            note: z
                .string()
                .trim()
                .max(noteLimit, `A note holds up to ${NOTE_LIMIT} characters.`),
        });
}

export type CheckInForm = z.infer<ReturnType<typeof checkInFormSchema>>;

/** A form as it opens, when its face may still be missing. */
export type OpenCheckIn = Omit<CheckInForm, "id" | "mood"> & { mood?: Mood };

/** What is kept of an unsaved form. Release 1.0 kept no feelings or amounts. */
export const checkInDraftSchema = checkInFormSchema()
    .omit({ id: true })
    .partial({ mood: true, feelings: true, amounts: true })
    .extend({ note: z.string() });

export type CheckInDraft = z.infer<typeof checkInDraftSchema>;

export function isStillToCome(
    { localDate, localTime }: Moment,
    now: Date
): boolean {
    const present = momentOf(now);
    return localDate === present.localDate
        ? localTime !== null && localTime > present.localTime
        : localDate > present.localDate;
}

/** On the same day and within an hour, so that either time would be true of a check-in. */
export function isWithinAnHour(one: Moment, other: Moment): boolean {
    const timeOf = ({ localDate, localTime }: Moment) =>
        toInstant(localDate, localTime ?? undefined).getTime();
    return (
        one.localDate === other.localDate &&
        Math.abs(timeOf(one) - timeOf(other)) <= HOUR_MS
    );
}

/** The end of yesterday, for a check-in made just after midnight. */
export function eveningBefore(
    { localDate, localTime }: Moment,
    today: LocalDate
): Moment | null {
    const isSmallHours =
        localDate === today &&
        localTime !== null &&
        localTime < SMALL_HOURS_END;
    return isSmallHours
        ? { localDate: addDays(today, -1), localTime: "23:59" }
        : null;
}

/** A form for now, or for this time of day on `date`. The small hours count as a day's end. */
export function blankCheckIn(now: Date, date?: LocalDate): OpenCheckIn {
    const present = momentOf(now);
    const today = present.localDate;
    const localDate = date ?? today;
    const { localTime } =
        (localDate !== today && eveningBefore(present, today)) || present;
    return {
        localDate,
        localTime,
        intensity: STARTING_INTENSITY,
        tagIds: [],
        feelings: [],
        amounts: {},
        note: "",
    };
}

const DRAFT_FIELDS = checkInDraftSchema.keyof().options;

/** Whether saving `form` would store anything other than `start`. */
export function differsFrom(form: CheckInDraft, start: CheckInDraft): boolean {
    function asSaved(draft: CheckInDraft) {
        const tidied = {
            ...draft,
            note: draft.note.trim(),
            amounts: Object.entries(draft.amounts ?? {}).sort(),
        };
        return JSON.stringify(DRAFT_FIELDS.map(field => tidied[field]));
    }
    return asSaved(form) !== asSaved(start);
}
