import { BYTES_PER_MB, type LeftOut } from "@/domain/archive/format";
import { formatDate, keepDatesWhole } from "@/domain/dates/format";
import { addDays, toLocalDate } from "@/domain/dates/localDate";
import { countOfEntity } from "@/domain/entities/entities";
import { Refusal } from "@/domain/errors/Refusal";
import { sumOf } from "@/domain/lists/sumOf";

/** The most JSON that a backup holds, before it is compressed. */
export const MAX_BACKUP_MB = 300;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * BYTES_PER_MB;

// A restore leaves messages in the file but holds every other record in memory,
// where text can take twice its bytes and each record has a cost of its own.
// So those take more of a backup's room. bench/backup.bench.ts checks both weights.
const ROOM_PER_OTHER_BYTE = 3;
const ROOM_PER_OTHER_RECORD = 600;

/** The bytes are those of the JSON. */
export type BackupSize = {
    messageBytes: number;
    otherBytes: number;
    otherRecords: number;
};

export type ConversationSize = BackupSize & { lastMessageAt: string };

export function roomTakenBy(size: BackupSize): number {
    return (
        size.messageBytes +
        ROOM_PER_OTHER_BYTE * size.otherBytes +
        ROOM_PER_OTHER_RECORD * size.otherRecords
    );
}

/** The fewest days of the oldest conversations that free this much room. */
export function chooseLeftOut(
    oldestFirst: readonly ConversationSize[],
    roomNeeded: number
): LeftOut {
    if (sumOf(oldestFirst, roomTakenBy) < roomNeeded) {
        throw new Refusal(
            "Even without conversations, your records are more than a phone could restore from one backup. Deleting very long entries or notes makes the most room."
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
