import { randomUUID } from "node:crypto";
import { toInstant, weekOf } from "@/domain/dates/localDate";
import type { JournalEntry } from "@/domain/entities/journalEntry";

export function anEntry(
    localDate: string,
    fields: Partial<JournalEntry> = {}
): JournalEntry {
    const createdAt = toInstant(localDate, "21:30").toISOString();
    return {
        id: randomUUID(),
        type: "gratitude",
        title: null,
        body: "Frost on the bridge.",
        createdAt,
        localDate,
        weekStart: weekOf(localDate).from,
        insight: null,
        insightAt: null,
        insightOutdated: false,
        updatedAt: createdAt,
        writtenOn: null,
        localTime: null,
        ...fields,
    };
}
