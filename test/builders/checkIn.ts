import { randomUUID } from "node:crypto";
import { type MoodEntry, scoreOf } from "@/domain/entities/moodEntry";

export function aCheckIn(
    localDate: string,
    fields: Partial<MoodEntry> = {}
): MoodEntry {
    const mood = fields.mood ?? "good";
    const createdAt = `${localDate}T12:00:00.000Z`;
    return {
        id: randomUUID(),
        createdAt,
        localDate,
        localTime: "12:00",
        mood,
        moodScore: scoreOf(mood),
        intensity: 3,
        tagIds: [],
        note: null,
        updatedAt: createdAt,
        feelings: [],
        amounts: {},
        ...fields,
    };
}
