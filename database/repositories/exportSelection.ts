import { and, between, gte, lt, or, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Queries } from "@/database/database";
import { ENTITY_TABLES } from "@/database/schema/entityTables";
import {
    activityTags,
    conversations,
    messages,
    moodEntries,
    weeklyReports,
} from "@/database/schema/records";
import type { EntityName } from "@/domain/archive/entities";
import { addDays, type DateRange, toInstant } from "@/domain/dates/localDate";
import {
    type ExportScope,
    isComplete,
    RECORD_TYPES,
    type RecordCounts,
    type RecordType,
} from "@/domain/export/scope";

function inRange(
    name: RecordType | "Message",
    range: DateRange | null
): SQL | undefined {
    if (!range) return undefined;
    const { from, to } = range;
    switch (name) {
        // A conversation can go on for weeks, so each message goes by its own time.
        case "Message":
            return and(
                gte(messages.createdAt, toInstant(from).toISOString()),
                lt(messages.createdAt, toInstant(addDays(to, 1)).toISOString())
            );
        case "Conversation":
            return or(
                between(conversations.localDate, from, to),
                sql`${conversations.id} in (select ${messages.conversationId} from ${messages} where ${inRange("Message", range)})`
            );
        // A week that reaches outside the range would tell of other days.
        case "WeeklyReport":
            return between(weeklyReports.weekStart, from, addDays(to, -6));
        default:
            return between(ENTITY_TABLES[name].localDate, from, to);
    }
}

/** A tag's name can be private, so a selection has only the tags that it uses. */
function usedTags({ types, range }: ExportScope): SQL | undefined {
    const listedIn = (type: RecordType, list: SQLiteColumn) =>
        types.includes(type)
            ? sql`${activityTags.id} in (select value from ${list.table}, json_each(${list}) where ${inRange(type, range) ?? sql`true`})`
            : undefined;
    return or(
        listedIn("MoodEntry", moodEntries.tagIds),
        listedIn("WeeklyReport", weeklyReports.topTags),
        listedIn("WeeklyReport", weeklyReports.lowTags)
    );
}

/** Which rows of an exported entity belong in the file. Undefined for all. */
export function inScope(name: EntityName, scope: ExportScope): SQL | undefined {
    if (isComplete(scope) || name === "CoachMemory" || name === "Settings")
        return undefined;
    return name === "ActivityTag"
        ? usedTags(scope)
        : inRange(name, scope.range);
}

export async function countRecords(
    db: Queries,
    range: DateRange | null
): Promise<RecordCounts> {
    const counts = RECORD_TYPES.map(async type => [
        type,
        await db.$count(ENTITY_TABLES[type], inRange(type, range)),
    ]);
    return Object.fromEntries(await Promise.all(counts));
}
