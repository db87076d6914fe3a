import { and, count, eq, ne, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { isAmong } from "@/database/isAmong";
import { isNearDays } from "@/database/isNearDays";
import {
    amounts,
    cbtProgress,
    conversations,
    healthDaily,
    journalEntries,
    messages,
    moodEntries,
    safetyPlanLines,
    sleepNights,
    toolSessions,
} from "@/database/schema/records";
import { findSession } from "@/domain/cbt/content/catalogue";
import type { LocalDate } from "@/domain/dates/localDate";
import { conversationDays } from "@/domain/history/conversationDays";
import {
    asDayRecords,
    type DayRecord,
    inTimeOrder,
} from "@/domain/history/dayRecord";
import { describeDayValues } from "@/domain/history/dayWording";
import { listAmounts } from "./amounts";
import { listHealthDays } from "./healthDaily";
import { listCheckIns } from "./moodEntries";
import { listPlanDays } from "./safetyPlan";

/** The tables that a day in History is read from. */
export const DAY_SOURCES = [
    moodEntries,
    journalEntries,
    conversations,
    messages,
    toolSessions,
    cbtProgress,
    sleepNights,
    safetyPlanLines,
    amounts,
    healthDaily,
];

/** Midnight falls on a quarter of an hour in every time zone. */
const QUARTER_HOUR = sql`unixepoch(${messages.createdAt}) / 900`;

async function listConversationsOn(db: Queries, dates: readonly LocalDate[]) {
    const [first, last] = [dates[0], dates.at(-1)];
    if (!first || !last) return [];
    const firstMessageAt = sql<string>`min(${messages.createdAt})`;
    const runs = await db
        .select({
            conversation: conversations,
            // SQLite takes the other two from the row that has the minimum.
            first: {
                createdAt: firstMessageAt,
                localDate: messages.localDate,
                localTime: messages.localTime,
            },
            messageCount: count(),
        })
        .from(messages)
        .innerJoin(conversations, eq(conversations.id, messages.conversationId))
        .where(isNearDays(messages.createdAt, { from: first, to: last }))
        .groupBy(QUARTER_HOUR, messages.conversationId, messages.localDate)
        .orderBy(firstMessageAt);
    return conversationDays(runs).filter(day => dates.includes(day.localDate));
}

/** Everything but the check-ins on these days, which are given oldest first. */
export async function listOtherRecords(
    db: Queries,
    dates: readonly LocalDate[]
): Promise<DayRecord[]> {
    const [nights, tools, attempts, talks, entries, planDays] =
        await Promise.all([
            db
                .select()
                .from(sleepNights)
                .where(isAmong(sleepNights.localDate, dates)),
            db
                .select()
                .from(toolSessions)
                .where(isAmong(toolSessions.localDate, dates)),
            db
                .select()
                .from(cbtProgress)
                .where(
                    and(
                        isAmong(cbtProgress.localDate, dates),
                        ne(cbtProgress.status, "not_started")
                    )
                ),
            listConversationsOn(db, dates),
            db
                .select()
                .from(journalEntries)
                .where(isAmong(journalEntries.localDate, dates)),
            listPlanDays(db, dates),
        ]);
    return [
        ...asDayRecords("night", nights),
        ...asDayRecords("tool", tools),
        // Standing answers, and imported sessions that this release lacks, have no
        // page to open.
        ...asDayRecords("cbt", attempts.filter(findSession)),
        ...asDayRecords("conversation", talks),
        ...asDayRecords("entry", entries),
        ...asDayRecords("safetyPlan", planDays),
    ];
}

/** A day's timeline, and its amounts and health values in words. */
export async function readDay(db: Queries, date: LocalDate) {
    const day = { from: date, to: date };
    const [checkIns, others, tracked, [health]] = await Promise.all([
        listCheckIns(db, day),
        listOtherRecords(db, [date]),
        listAmounts(db),
        listHealthDays(db, day),
    ]);
    return {
        date,
        values: describeDayValues({ date, checkIns, amounts: tracked, health }),
        rows: inTimeOrder([
            ...asDayRecords("checkIn", checkIns).reverse(),
            ...others,
        ]),
    };
}
