import type { HealthDaily } from "@/domain/entities/healthDaily";
import type { Message } from "@/domain/entities/message";

type Edited = { updatedAt: string };

/** Positive when theirs was edited later. */
export function editOrder(ours: Edited, theirs: Edited): number {
    return Date.parse(theirs.updatedAt) - Date.parse(ours.updatedAt);
}

export function newerEdit<Item extends Edited>(ours: Item, theirs: Item): Item {
    return editOrder(ours, theirs) > 0 ? theirs : ours;
}

/** The record itself when it has these values already. */
export function withValues<Item>(record: Item, values: Partial<Item>): Item {
    const fields = Object.keys(values) as (keyof Item)[];
    return fields.every(field => record[field] === values[field])
        ? record
        : { ...record, ...values };
}

/** Ours may have come from an export without notes. */
export function withMissingNote<Item extends { note: string | null }>(
    ours: Item,
    theirs: Item
): Item {
    return ours.note === null && theirs.note !== null
        ? { ...ours, note: theirs.note }
        : ours;
}

export function deliveredMessage(ours: Message, theirs: Message): Message {
    return ours.status !== "sent" && theirs.status === "sent" ? theirs : ours;
}

export function withMissingHealth(ours: HealthDaily, theirs: HealthDaily) {
    return withValues(ours, {
        steps: ours.steps ?? theirs.steps,
        sleepMinutes: ours.sleepMinutes ?? theirs.sleepMinutes,
        restingHr: ours.restingHr ?? theirs.restingHr,
    });
}
