import { listExerciseAttempts } from "@/database/repositories/exercises";
import { listJournalEntries } from "@/database/repositories/journalEntries";
import { listLatestCheckIns } from "@/database/repositories/moodEntries";
import { listReports } from "@/database/repositories/weeklyReports";
import type { Card } from "@/domain/coach/cards/card";
import { wholeCard } from "@/domain/coach/cards/cardSource";
import type { Topic } from "@/domain/coach/cards/topic";
import { toLocalDate } from "@/domain/dates/localDate";
import { type CardContext, findCardSource } from "./readCardSource";

export type RecentTopic = { topic: Topic; card: Card };

const latest = (limit: number) => ({ limit, offset: 0 });

/** The latest few records of each kind, each with the card that it would make. */
export async function listRecentTopics(
    context: CardContext,
    { withReport }: { withReport: boolean }
): Promise<RecentTopic[]> {
    const { db, clock } = context;
    const checkIns = await listLatestCheckIns(db, toLocalDate(clock.now()), 3);
    const entries = await listJournalEntries(db, null, latest(2));
    const thoughts = await listExerciseAttempts(db, "untangle", latest(1));
    const reports = withReport ? await listReports(db, latest(1)) : [];
    const topics = [
        ...checkIns.map(({ id }): Topic => ({ kind: "checkIn", id })),
        ...entries.flatMap(({ id }): Topic[] => [
            { kind: "entry", id },
            { kind: "insight", id },
        ]),
        ...thoughts.map(({ id }): Topic => ({ kind: "thoughtRecord", id })),
        ...reports.map(({ weekStart }): Topic => ({
            kind: "report",
            id: weekStart,
        })),
    ];

    const found: RecentTopic[] = [];
    for (const topic of topics) {
        const source = await findCardSource(context, topic);
        if (source) found.push({ topic, card: wholeCard(source) });
    }
    return found;
}
