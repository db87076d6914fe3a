import {
    addDays,
    type ClockTime,
    daysBetween,
    type LocalDate,
    toLocalDate,
} from "@/domain/dates/localDate";
import type { Conversation } from "@/domain/entities/conversation";
import type { SentTime } from "@/domain/entities/message";

/** Messages of one conversation that are so close in time that they share a day. */
export type MessageRun = {
    conversation: Conversation;
    first: SentTime;
    messageCount: number;
};

/** The part of a conversation that took place on one day. */
export type ConversationDay = Pick<Conversation, "id" | "title"> & {
    localDate: LocalDate;
    localTime: ClockTime | null;
    firstMessageAt: string;
    messageCount: number;
    /** The conversation began on an earlier day. */
    isContinued: boolean;
};

const dayOf = (instant: string) => toLocalDate(new Date(instant));

/**
 * A message from release 1.0 has no stored day. Its day is counted from the
 * conversation's, which stays put when the phone changes time zone.
 */
function dayOfRun({ conversation, first }: MessageRun): LocalDate {
    if (first.localDate) return first.localDate;
    const { createdAt, localDate } = conversation;
    const shift = Math.sign(daysBetween(dayOf(createdAt), localDate));
    return addDays(dayOf(first.createdAt), shift);
}

/** Takes runs oldest first. */
export function conversationDays(
    runs: readonly MessageRun[]
): ConversationDay[] {
    const days = new Map<string, ConversationDay>();
    for (const run of runs) {
        const { id, title, localDate: firstDay } = run.conversation;
        const localDate = dayOfRun(run);
        const key = `${localDate} ${id}`;
        const day = days.get(key) ?? {
            id,
            title,
            localDate,
            localTime: run.first.localTime,
            firstMessageAt: run.first.createdAt,
            messageCount: 0,
            isContinued: localDate > firstDay,
        };
        day.messageCount += run.messageCount;
        days.set(key, day);
    }
    return [...days.values()];
}
