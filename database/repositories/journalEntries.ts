import { desc, eq, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import type { Page } from "@/database/page";
import { journalEntries } from "@/database/schema/records";
import type { JournalEntry, JournalType } from "@/domain/entities/journalEntry";
import { journalDraft } from "./journalDrafts";

const { id, type, localDate, createdAt } = journalEntries;

/** Newest first, in the order of an index, so that only the page is read. */
export function listJournalEntries(
    db: Queries,
    onlyType: JournalType | null,
    { limit, offset }: Page
): Promise<JournalEntry[]> {
    return db
        .select()
        .from(journalEntries)
        .where(onlyType ? eq(type, onlyType) : undefined)
        .orderBy(desc(localDate), desc(createdAt), desc(sql`rowid`))
        .limit(limit)
        .offset(offset)
        .all();
}

export async function findJournalEntry(
    db: Queries,
    entryId: string
): Promise<JournalEntry | null> {
    const [row] = await db.select().from(journalEntries).where(eq(id, entryId));
    return row ?? null;
}

export async function putJournalEntry(
    db: Queries,
    entry: JournalEntry
): Promise<void> {
    await db
        .insert(journalEntries)
        .values(entry)
        .onConflictDoUpdate({ target: id, set: entry });
}

/** Its unsaved changes go with it. */
export function deleteJournalEntry(
    db: Queries,
    entryId: string
): Promise<void> {
    return db.transaction(async tx => {
        await tx.delete(journalEntries).where(eq(id, entryId));
        await journalDraft(entryId).clear(tx);
    });
}
