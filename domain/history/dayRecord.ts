import { type ClockTime, storedMoment } from "@/domain/dates/localDate";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import type { SleepNight } from "@/domain/entities/sleepNight";
import type { ToolSession } from "@/domain/entities/toolSession";
import type { PlanDay } from "@/domain/safetyPlan/plan";
import type { ConversationDay } from "./conversationDays";

type Kinds = {
    night: SleepNight;
    checkIn: MoodEntry;
    tool: ToolSession;
    cbt: CbtProgress;
    conversation: ConversationDay;
    entry: JournalEntry;
    safetyPlan: PlanDay;
};

/** One row of a day's timeline. */
export type DayRecord<Kind extends keyof Kinds = keyof Kinds> = {
    [Each in Kind]: { kind: Each; record: Kinds[Each] };
}[Kind];

export function asDayRecords<Kind extends keyof Kinds>(
    kind: Kind,
    records: readonly Kinds[Kind][]
): DayRecord<Kind>[] {
    return records.map(record => ({ kind, record }));
}

export function keyOf({ kind, record }: DayRecord): string {
    return `${kind}:${"id" in record ? record.id : record.localDate}`;
}

function instantOf({ kind, record }: DayRecord): string {
    switch (kind) {
        case "night":
            return record.updatedAt;
        case "tool":
            return record.completedAt;
        case "cbt":
            return record.completedAt ?? record.updatedAt;
        case "conversation":
            return record.firstMessageAt;
        default:
            return record.createdAt;
    }
}

/** Null if the record has no time on its own day, like an entry that was written later. */
export function timeOf(row: DayRecord): ClockTime | null {
    if (row.kind === "checkIn") return row.record.localTime;
    if (row.kind === "night") return row.record.outOfBed;
    const { record } = row;
    const { localDate, localTime } = storedMoment(
        instantOf(row),
        "writtenOn" in record ? record.writtenOn : record.localDate,
        record.localTime
    );
    return localDate === record.localDate ? localTime : null;
}

/**
 * Where a row sorts. Without a time, a night or a check-in comes first in its day,
 * and anything else last.
 */
function placeOf(row: DayRecord): string {
    const opensDay = row.kind === "night" || row.kind === "checkIn";
    const time = timeOf(row) ?? (opensDay ? "" : "24:00");
    return `${row.record.localDate} ${time} ${instantOf(row)}`;
}

/** Oldest first. */
export function inTimeOrder<Row extends DayRecord>(
    rows: readonly Row[]
): Row[] {
    return rows
        .map(row => ({ row, place: placeOf(row) }))
        .sort((a, b) => Number(a.place > b.place) - Number(a.place < b.place))
        .map(({ row }) => row);
}
