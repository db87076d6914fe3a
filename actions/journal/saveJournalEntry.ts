import type { Context } from "@/actions/context";
import { readAccess } from "@/actions/pro/readAccess";
import { journalDraft } from "@/database/repositories/journalDrafts";
import {
    findJournalEntry,
    putJournalEntry,
} from "@/database/repositories/journalEntries";
import { readQuotaUsed, spendQuota } from "@/database/repositories/quota";
import { toClockTime, toLocalDate, weekOf } from "@/domain/dates/localDate";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import { parseOrRefuse } from "@/domain/errors/parseOrRefuse";
import { Refusal } from "@/domain/errors/Refusal";
import { entryText } from "@/domain/journal/entryText";
import {
    type JournalForm,
    journalFormSchema,
} from "@/domain/journal/journalForm";
import { entriesLeftAfter, QuotaReached } from "@/domain/journal/journalQuota";

type Written = Pick<
    JournalEntry,
    "type" | "title" | "body" | "localDate" | "weekStart"
>;

function created(id: string, written: Written, now: Date): JournalEntry {
    return {
        id,
        ...written,
        createdAt: now.toISOString(),
        insight: null,
        insightAt: null,
        insightOutdated: false,
        updatedAt: now.toISOString(),
        writtenOn: toLocalDate(now),
        localTime: toClockTime(now),
    };
}

function edited(
    entry: JournalEntry,
    written: Written,
    now: Date
): JournalEntry {
    const isRewritten = entryText(written) !== entryText(entry);
    if (
        !isRewritten &&
        written.type === entry.type &&
        written.title === entry.title &&
        written.localDate === entry.localDate
    )
        return entry;
    return {
        ...entry,
        ...written,
        insightOutdated:
            entry.insightOutdated || (entry.insight !== null && isRewritten),
        updatedAt: now.toISOString(),
    };
}

/**
 * Creates the entry with this id, or edits it if it exists, so saving twice
 * leaves one entry and spends one of the week's five. That is the week in
 * which it is written, whatever day it is given.
 */
export async function saveJournalEntry(
    context: Context<"clock" | "secrets">,
    { id, form }: { id: string; form: JournalForm }
): Promise<JournalEntry> {
    const { type, title, body, movedTo } = parseOrRefuse(
        journalFormSchema,
        form
    );
    const access = await readAccess(context);
    const now = context.clock.now();
    const today = toLocalDate(now);
    const thisWeek = weekOf(today).from;
    if (movedTo && movedTo > today)
        throw new Refusal(
            "That day hasn't come yet. Choose today or an earlier day."
        );

    return context.db.transaction(async tx => {
        const existing = await findJournalEntry(tx, id);
        const localDate = movedTo ?? existing?.localDate ?? today;
        const weekStart = weekOf(localDate).from;
        const written = {
            type,
            title: title || null,
            body,
            localDate,
            weekStart,
        };
        const entry = existing
            ? edited(existing, written, now)
            : created(id, written, now);
        if (!existing) {
            const used = await readQuotaUsed(tx, "journalEntries", thisWeek);
            if (entriesLeftAfter(used) === 0 && !access.can("unlimitedJournal"))
                throw new QuotaReached();
            await spendQuota(tx, "journalEntries", thisWeek);
        }
        await putJournalEntry(tx, entry);
        await journalDraft(id).clear(tx);
        return entry;
    });
}
