import {
    type Draft,
    DRAFT_SCHEMAS,
    partsOfDraftKey,
} from "@/domain/entities/draft";
import type { Records } from "@/domain/entities/entities";
import { editOrder } from "@/domain/entities/mergeRules";
import type { Changes } from "./changes";
import { type StoredIds, withStoredIds } from "./storedIds";

type Edited = { id: string; updatedAt: string };

function recordOf(draft: Draft, records: Records): Edited | undefined {
    const { kind, recordId } = partsOfDraftKey(draft.key);
    const byKind: Record<string, Edited[]> = {
        checkIn: records.MoodEntry,
        journal: records.JournalEntry,
    };
    return byKind[kind]?.find(({ id }) => id === recordId);
}

/** The entries that these drafts are for. One may be on this phone although the file lacks it. */
export function entryIdsOf(drafts: readonly Draft[]): string[] {
    return drafts
        .map(({ key }) => partsOfDraftKey(key))
        .flatMap(({ kind, recordId }) => (kind === "journal" ? recordId : []));
}

/**
 * Fits a backup's drafts to this phone. One whose record has been saved since
 * is left out, or the editor would open on the older words. A check-in's tags
 * and amounts take the ids that they have here.
 */
export function fitDrafts(
    changes: Changes<Draft>,
    records: { ours: Records; theirs: Records },
    storedIds: StoredIds
): Changes<Draft> {
    const unsaved = changes.added.filter(draft => {
        const ours = recordOf(draft, records.ours);
        const theirs = recordOf(draft, records.theirs);
        return !ours || (theirs && editOrder(ours, theirs) >= 0);
    });
    const added = unsaved.map(({ key, value }) => {
        if (partsOfDraftKey(key).kind !== "checkIn") return { key, value };
        const checkIn = DRAFT_SCHEMAS.checkIn.parse(value);
        return { key, value: withStoredIds("MoodEntry", checkIn, storedIds) };
    });
    const savedSince = changes.added.length - added.length;
    return { ...changes, added, present: changes.present + savedSince };
}
