import { desc, eq, like, sql } from "drizzle-orm";
import {
    journalDraftSchema,
    type JournalForm,
} from "../../domain/journal/journalForm";
import type { Queries } from "../database";
import { drafts } from "../schema/internal";
import { journalEntries } from "../schema/records";
import { draftValue } from "./storedValue";

const KEY_PREFIX = "journal:";

/** A draft has its entry's id from the first keystroke, so it can never be saved as two. */
export const journalDraft = (entryId: string) =>
    draftValue(KEY_PREFIX + entryId, journalDraftSchema);

export type JournalDraft = JournalForm & {
    id: string;
    /** Never saved, rather than unsaved changes to an entry. */
    isNew: boolean;
};

/** The most recently started first. */
export async function listJournalDrafts(db: Queries): Promise<JournalDraft[]> {
    const entryId = sql<string>`substr(${drafts.key}, length(${KEY_PREFIX}) + 1)`;
    const rows = await db
        .select({
            id: entryId,
            value: drafts.value,
            savedId: journalEntries.id,
        })
        .from(drafts)
        .leftJoin(journalEntries, eq(journalEntries.id, entryId))
        .where(like(drafts.key, `${KEY_PREFIX}%`))
        .orderBy(desc(sql`${drafts}.rowid`));
    return rows.map(({ id, value, savedId }) => ({
        ...journalDraftSchema.parse(value),
        id,
        isNew: savedId === null,
    }));
}
