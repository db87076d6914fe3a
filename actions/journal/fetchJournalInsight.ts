import { requireAiConsent } from "@/actions/ai/aiConsent";
import {
    type RelayContext,
    withinDailyLimits,
} from "@/actions/ai/withinDailyLimits";
import { readAccess } from "@/actions/pro/readAccess";
import {
    findJournalEntry,
    putJournalEntry,
} from "@/database/repositories/journalEntries";
import { Refusal } from "@/domain/errors/Refusal";
import { entryText } from "@/domain/journal/entryText";
import { ENTRY_TEXT_LIMIT } from "@/domain/relay/limits";
import { clip } from "@/domain/text/clip";

/**
 * Asks the model about a saved entry and keeps its answer. A free user's one
 * insight is spent by being stored, so a failed try costs nothing.
 * `onNeedsHelp` is called as soon as the model asks for the crisis card, since
 * the answer may yet break off or fail to be stored.
 */
export async function fetchJournalInsight(
    context: RelayContext,
    entryId: string,
    onNeedsHelp: () => void
): Promise<void> {
    const { db, clock, relay } = context;
    const entry = await findJournalEntry(db, entryId);
    if (!entry) throw new Refusal("This entry has been deleted.");
    if (entry.insight && !(await readAccess(context)).can("unlimitedJournal"))
        throw new Refusal("This entry has had its free insight.");

    const sent = entryText(entry);
    const answer = await withinDailyLimits(context, async () => {
        await requireAiConsent(db);
        // Only an imported entry can be longer than the relay takes.
        return relay.journalInsight(
            { text: clip(sent, ENTRY_TEXT_LIMIT) },
            piece => {
                if (piece.needsHelp) onNeedsHelp();
            }
        );
    });

    await db.transaction(async tx => {
        // It may have been edited or deleted while the model was thinking.
        const latest = await findJournalEntry(tx, entryId);
        if (!latest) return;
        await putJournalEntry(tx, {
            ...latest,
            insight: answer.text,
            insightAt: clock.now().toISOString(),
            insightOutdated: entryText(latest) !== sent,
        });
    });
}
