import type { Context } from "@/actions/context";
import { lookForPatterns } from "@/actions/patterns/lookForPatterns";
import { readWeekInBrief } from "@/actions/reports/readWeek";
import { listTags } from "@/database/repositories/activityTags";
import { findProgress } from "@/database/repositories/cbtProgress";
import { findJournalEntry } from "@/database/repositories/journalEntries";
import { findCheckIn } from "@/database/repositories/moodEntries";
import type { CardKind } from "@/domain/coach/cards/card";
import { type CardSource, wholeCard } from "@/domain/coach/cards/cardSource";
import {
    checkInCard,
    entryCard,
    insightCard,
    patternCard,
    reportCard,
    thoughtRecordCard,
} from "@/domain/coach/cards/recordCards";
import type { Topic } from "@/domain/coach/cards/topic";
import { Refusal } from "@/domain/errors/Refusal";

export type CardContext = Context<"clock" | "locale">;
type Reader = (context: CardContext, id: string) => Promise<CardSource | null>;

const READERS: Record<CardKind, Reader> = {
    async checkIn({ db, locale }, id) {
        const checkIn = await findCheckIn(db, id);
        if (!checkIn) return null;
        const tags = await listTags(db, checkIn.tagIds);
        return checkInCard(checkIn, tags, locale.uses24Hours());
    },
    async entry({ db }, id) {
        const entry = await findJournalEntry(db, id);
        return entry && entryCard(entry);
    },
    async insight({ db }, id) {
        const entry = await findJournalEntry(db, id);
        return entry && insightCard(entry);
    },
    async pattern(context, id) {
        const { patterns, table } = await lookForPatterns(context);
        const pattern = patterns.find(({ subject }) => subject.id === id);
        return pattern ? patternCard(pattern, table) : null;
    },
    async report(context, weekStart) {
        const week = await readWeekInBrief(context, weekStart);
        return week && reportCard(week);
    },
    async thoughtRecord({ db }, id) {
        const attempt = await findProgress(db, id);
        return attempt && thoughtRecordCard(attempt);
    },
};

export const hasLines = (source: CardSource | null): source is CardSource =>
    source !== null && wholeCard(source).lines.length > 0;

/** Null if the record has gone, is empty, or may not be sent. */
export async function findCardSource(
    context: CardContext,
    { kind, id }: Topic
): Promise<CardSource | null> {
    const source = await READERS[kind](context, id);
    return hasLines(source) ? source : null;
}

export async function readCardSource(
    context: CardContext,
    topic: Topic
): Promise<CardSource> {
    const source = await findCardSource(context, topic);
    if (!source)
        throw new Refusal("There is nothing to put on a card for that.");
    return source;
}
