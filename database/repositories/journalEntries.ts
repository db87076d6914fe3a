import { and, desc, eq, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import type { Page } from "@/database/page";
import { journalEntries } from "@/database/schema/records";
import { hasWords } from "@/database/textSearch";
import type { JournalEntry, JournalType } from "@/domain/entities/journalEntry";
import { journalDraft } from "./journalDrafts";

const { id, type, title, body, localDate, createdAt } = journalEntries;

export type JournalFilter = {
    /** Every type when null. */
    type: JournalType | null;
    /** Every word must be in the title or the body. */
    words: string;
};

/** Newest first, in the order of an index, so that only the page is read. */
export function listJournalEntries(
    db: Queries,
    filter: JournalFilter,
    { limit, offset }: Page
): Promise<JournalEntry[]> {
    return db
        .select()
        .from(journalEntries)
        .where(
            and(
                filter.type ? eq(type, filter.type) : undefined,
                hasWords(
                    sql`(ifnull(${title}, '') || ' ' || ${body})`,
                    filter.words
                )
            )
        )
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
