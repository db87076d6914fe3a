import { toByteArray } from "base64-js";
import { z } from "zod";
import { calendarDate } from "@/domain/dates/calendar";
import { clockTimeOf } from "@/domain/dates/localDate";
import { MOODS } from "@/domain/entities/moodEntry";
import { Refusal } from "@/domain/errors/Refusal";
import { mapInSteps } from "@/domain/work/inSteps";
import type { Progress } from "@/domain/work/progress";
import { type Diary, type DiaryRow, inEveryOrder } from "./diary";
import { noteFrom } from "./notes";
import { decodeText } from "./text";

const text = z.string().catch("");
const number = z.number().catch(NaN);

const entrySchema = z.object({
    year: number,
    /** From 0. */
    month: number,
    day: number,
    hour: z.int().min(0).max(23).nullable().catch(null),
    minute: z.int().min(0).max(59).catch(0),
    mood: number,
    tags: z.array(z.number()).catch([]),
    note_title: text,
    note: text,
});

const backupSchema = z.object({
    customMoods: z.array(
        z.object({ id: z.number(), custom_name: text, mood_group_id: number })
    ),
    tags: z.array(z.object({ id: z.number(), name: text })).default([]),
    dayEntries: z.array(entrySchema),
});

function parseBackup(base64: string) {
    try {
        const json = decodeText(toByteArray(base64.replace(/\s/g, "")));
        return backupSchema.parse(JSON.parse(json));
    } catch {
        throw new Refusal(
            "This Daylio backup can't be read. In Daylio, export your entries as CSV and import that instead."
        );
    }
}

/** Base64 of a JSON object always starts like this. */
export function isDaylioBackup(fileText: string): boolean {
    return /^e[wy][A-Za-z0-9+/]{30}/.test(fileText);
}

export async function readDaylioBackup(
    base64: string,
    progress: Progress
): Promise<Diary> {
    const backup = parseBackup(base64);
    const tagNames = new Map(backup.tags.map(tag => [tag.id, tag.name]));
    // Groups run from 1, the best, to 5: the order of our own moods.
    const moods = new Map<number, DiaryRow["mood"]>(
        backup.customMoods.map(({ id, custom_name, mood_group_id }) => [
            id,
            MOODS[mood_group_id - 1] ?? {
                unknown: custom_name.trim() || `Mood ${id}`,
            },
        ])
    );
    const rows = await mapInSteps(
        backup.dayEntries,
        progress,
        (entry, index): DiaryRow => {
            const date = calendarDate(entry.year, entry.month + 1, entry.day);
            return {
                source: {
                    record: index + 1,
                    place: `Check-in ${index + 1}`,
                    excerpt: date ?? "",
                },
                date: inEveryOrder(date),
                localTime:
                    entry.hour === null
                        ? null
                        : clockTimeOf(entry.hour, entry.minute),
                mood: moods.get(entry.mood) ?? null,
                intensity: null,
                tags: entry.tags.flatMap(id => tagNames.get(id) ?? []),
                note: noteFrom(entry.note_title, entry.note),
                feelings: [],
                amounts: [],
                own: null,
            };
        }
    );
    return {
        format: "daylio-backup",
        rows,
        dateOrder: "year-first",
        unreadTimes: 0,
    };
}
