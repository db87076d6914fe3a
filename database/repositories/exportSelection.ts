import {
    and,
    between,
    gte,
    isNull,
    lt,
    or,
    type SQL,
    sql,
    type SQLWrapper,
} from "drizzle-orm";
import type { Queries } from "@/database/database";
import { isNearDays } from "@/database/isNearDays";
import { isReferredTo } from "@/database/referredTo";
import { columnOf, tableOf } from "@/database/schema/entityTables";
import { conversations } from "@/database/schema/records";
import type { LeftOut } from "@/domain/archive/format";
import { addDays, type DateRange, toInstant } from "@/domain/dates/localDate";
import {
    ENTITIES,
    ENTITY_NAMES,
    type EntityName,
} from "@/domain/entities/entities";
import {
    entitiesIn,
    type ExportScope,
    isComplete,
    RECORD_TYPES,
    type RecordCounts,
} from "@/domain/export/scope";

/** It has a value, not a pause, that was set by the range's end and not replaced by its start. */
function ranWithin(
    values: SQLWrapper,
    until: SQLWrapper,
    { from, to }: DateRange
) {
    const lastDay = sql`min(coalesce(${until}, ${to}), ${to})`;
    return sql`(${lastDay} >= ${from} and exists (
        select 1 from json_each(${values}) as held
        where held.value is not null and held.key <= ${lastDay} and not exists (
            select 1 from json_each(${values}) as later
            where later.key > held.key and later.key <= ${from})))`;
}

function datedWithin(name: EntityName, range: DateRange): SQL | undefined {
    const { date, runs } = ENTITIES[name];
    if (runs)
        return ranWithin(
            columnOf(name, runs.values),
            columnOf(name, runs.until),
            range
        );
    if (!date) return undefined;
    const { from, to } = range;
    const column = columnOf(name, date.field);
    // Only whole weeks, since a week that reaches outside the range would
    // reveal other days.
    if (date.is === "week") return between(column, from, addDays(to, -6));
    if (!date.orInstant) return between(column, from, to);
    const instant = columnOf(name, date.orInstant);
    return and(
        isNearDays(instant, range),
        or(
            between(column, from, to),
            and(
                isNull(column),
                gte(instant, toInstant(from).toISOString()),
                lt(instant, toInstant(addDays(to, 1)).toISOString())
            )
        )
    );
}

/** A record is in the range if it, or any part of it, is dated there. */
function inRange(name: EntityName, range: DateRange | null): SQL | undefined {
    if (!range) return undefined;
    const parts = ENTITY_NAMES.filter(
        part => ENTITIES[part].parent?.to === name
    );
    return or(
        datedWithin(name, range),
        isReferredTo(name, parts, part => datedWithin(part, range))
    );
}

/** The conversations that a backup has room for, and their parts. */
function notLeftOut(name: EntityName, leftOut: LeftOut): SQL | undefined {
    const isKept = gte(
        conversations.lastMessageAt,
        toInstant(leftOut.before).toISOString()
    );
    if (name === "Conversation") return isKept;
    const { parent } = ENTITIES[name];
    if (parent?.to !== "Conversation") return undefined;
    return sql`${columnOf(name, parent.field)} in (select ${conversations.id} from ${conversations} where ${isKept})`;
}

/** Which rows of an exported kind belong in the file. Undefined for all. */
export function inScope(name: EntityName, scope: ExportScope): SQL | undefined {
    if (isComplete(scope))
        return scope.leftOut && notLeftOut(name, scope.leftOut);
    if (ENTITIES[name].selected.by !== "reference")
        return inRange(name, scope.range);
    return isReferredTo(name, entitiesIn(scope), other =>
        inScope(other, scope)
    );
}

export async function countRecords(
    db: Queries,
    range: DateRange | null
): Promise<RecordCounts> {
    const counts = RECORD_TYPES.map(async type => [
        type,
        await db.$count(tableOf(type), inRange(type, range)),
    ]);
    return Object.fromEntries(await Promise.all(counts));
}
