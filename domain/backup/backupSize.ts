import { BYTES_PER_MB, type LeftOut } from "@/domain/archive/format";
import { formatDate, keepDatesWhole } from "@/domain/dates/format";
import { addDays, toLocalDate } from "@/domain/dates/localDate";
import { countOfEntity } from "@/domain/entities/entities";
import { Refusal } from "@/domain/errors/Refusal";
import { sumOf } from "@/domain/lists/sumOf";

/** The most JSON that a backup holds, before it is compressed. */
export const MAX_BACKUP_MB = 300;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * BYTES_PER_MB;

/**
 * A restore leaves messages in the file but holds every other record in memory,
 * so each byte of those takes this many bytes of a backup's room.
 */
export const WEIGHT_OF_OTHER_RECORDS = 5;

/** In bytes of JSON. */
export type BackupSize = { messageBytes: number; otherBytes: number };

export type ConversationSize = BackupSize & { lastMessageAt: string };

export function roomTakenBy({ messageBytes, otherBytes }: BackupSize): number {
    return messageBytes + WEIGHT_OF_OTHER_RECORDS * otherBytes;
}

/** The fewest days of the oldest conversations that free this much room. */
export function chooseLeftOut(
    oldestFirst: readonly ConversationSize[],
    roomNeeded: number
): LeftOut {
    if (sumOf(oldestFirst, roomTakenBy) < roomNeeded) {
        throw new Refusal(
            `Even without conversations, your records are over the ${MAX_BACKUP_MB / WEIGHT_OF_OTHER_RECORDS} MB that a backup has room for. Deleting very long entries or notes makes the most room.`
        );
    }
    const leftOut = { conversations: 0, before: "" };
    let freed = 0;
    for (const conversation of oldestFirst) {
        const day = toLocalDate(new Date(conversation.lastMessageAt));
        if (freed >= roomNeeded && day >= leftOut.before) break;
        freed += roomTakenBy(conversation);
        leftOut.conversations += 1;
        leftOut.before = addDays(day, 1);
    }
    return leftOut;
}

/** "412 conversations from before 3 Mar 2025". */
export function describeLeftOut({ conversations, before }: LeftOut): string {
    const day = keepDatesWhole(formatDate(before, "medium"));
    return `${countOfEntity("Conversation", conversations)} from before ${day}`;
}
