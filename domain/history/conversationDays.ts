import {
    addDays,
    daysBetween,
    type LocalDate,
    toLocalDate,
} from "@/domain/dates/localDate";
import type { Conversation } from "@/domain/entities/conversation";

/** Messages of one conversation that are so close in time that they share a day. */
export type MessageRun = {
    conversation: Conversation;
    firstMessageAt: string;
    messageCount: number;
};

/** The part of a conversation that took place on one day. */
export type ConversationDay = Pick<Conversation, "id" | "title"> & {
    localDate: LocalDate;
    firstMessageAt: string;
    messageCount: number;
    /** The conversation began on an earlier day. */
    isContinued: boolean;
};

const dayOf = (instant: string) => toLocalDate(new Date(instant));

/**
 * Takes runs oldest first. A message has no stored day, so its day is counted
 * from the conversation's, which stays put when the phone changes time zone.
 */
export function conversationDays(
    runs: readonly MessageRun[]
): ConversationDay[] {
    const days = new Map<string, ConversationDay>();
    for (const { conversation, firstMessageAt, messageCount } of runs) {
        const { id, title, createdAt, localDate: firstDay } = conversation;
        const shift = Math.sign(daysBetween(dayOf(createdAt), firstDay));
        const localDate = addDays(dayOf(firstMessageAt), shift);
        const key = `${localDate} ${id}`;
        const earlier = days.get(key);
        days.set(key, {
            id,
            title,
            localDate,
            firstMessageAt: earlier?.firstMessageAt ?? firstMessageAt,
            messageCount: (earlier?.messageCount ?? 0) + messageCount,
            isContinued: localDate > firstDay,
        });
    }
    return [...days.values()];
}
