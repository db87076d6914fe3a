import { listTags } from "@/database/repositories/activityTags";
import { listExerciseAttempts } from "@/database/repositories/exercises";
import { listJournalEntries } from "@/database/repositories/journalEntries";
import { listLatestCheckIns } from "@/database/repositories/moodEntries";
import { listReports } from "@/database/repositories/weeklyReports";
import type { Card, CardKind } from "@/domain/coach/cards/card";
import { type CardSource, wholeCard } from "@/domain/coach/cards/cardSource";
import {
    checkInCard,
    entryCard,
    insightCard,
    thoughtRecordCard,
} from "@/domain/coach/cards/recordCards";
import type { Topic } from "@/domain/coach/cards/topic";
import { toLocalDate } from "@/domain/dates/localDate";
import { type CardContext, findCardSource, hasLines } from "./readCardSource";

export type RecentTopic = { topic: Topic; card: Card };

const latest = (limit: number) => ({ limit, offset: 0 });

function offer(
    kind: CardKind,
    id: string,
    source: CardSource | null
): RecentTopic[] {
    return hasLines(source)
        ? [{ topic: { kind, id }, card: wholeCard(source) }]
        : [];
}

async function offerCheckIns({ db, clock, locale }: CardContext) {
    const checkIns = await listLatestCheckIns(db, toLocalDate(clock.now()), 3);
    const tags = await listTags(
        db,
        checkIns.flatMap(({ tagIds }) => tagIds)
    );
    return checkIns.flatMap(checkIn =>
        offer(
            "checkIn",
            checkIn.id,
            checkInCard(checkIn, tags, locale.uses24Hours())
        )
    );
}

async function offerEntries({ db }: CardContext) {
    const entries = await listJournalEntries(db, null, latest(2));
    return entries.flatMap(entry => [
        ...offer("entry", entry.id, entryCard(entry)),
        ...offer("insight", entry.id, insightCard(entry)),
    ]);
}

async function offerThought({ db }: CardContext) {
    const [attempt] = await listExerciseAttempts(db, "untangle", latest(1));
    return attempt
        ? offer("thoughtRecord", attempt.id, thoughtRecordCard(attempt))
        : [];
}

async function offerReport(context: CardContext) {
    const [report] = await listReports(context.db, latest(1));
    if (!report) return [];
    const topic: Topic = { kind: "report", id: report.weekStart };
    return offer(topic.kind, topic.id, await findCardSource(context, topic));
}

/** The latest few records of each kind, each with the card that it would make. */
export async function listRecentTopics(
    context: CardContext,
    { withReport }: { withReport: boolean }
): Promise<RecentTopic[]> {
    const offers = await Promise.all([
        offerCheckIns(context),
        offerEntries(context),
        offerThought(context),
        withReport ? offerReport(context) : [],
    ]);
    return offers.flat();
}
