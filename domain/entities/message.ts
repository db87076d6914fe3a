import { z } from "zod";
import {
    type CardKind,
    splitMessage,
    withCardLeftOut,
} from "@/domain/coach/cards/card";
import { isCardWithin } from "@/domain/coach/cards/cardDates";
import { storedMoment } from "@/domain/dates/localDate";
import type { Descriptor } from "./descriptor";
import {
    clockTimeField,
    countField,
    idField,
    instantField,
    localDateField,
} from "./fields";
import { withValues } from "./mergeRules";

export const messageSchema = z.object({
    id: idField,
    conversationId: idField,
    /** Its place in the conversation, which holds when the clock is changed. */
    position: countField,
    role: z.enum(["user", "assistant"]),
    text: z.string(),
    createdAt: instantField,
    status: z.enum(["sending", "sent", "failed"]),
    /** The day and clock time at which it was sent. Release 1.0 kept neither. */
    localDate: localDateField.nullable(),
    localTime: clockTimeField.nullable(),
});

export type Message = z.infer<typeof messageSchema>;

export type SentTime = Pick<Message, "createdAt" | "localDate" | "localTime">;

export const whenSent = ({ createdAt, localDate, localTime }: SentTime) =>
    storedMoment(createdAt, localDate, localTime);

/** The kind of record that each card tells of. */
const QUOTED_ON_CARD = {
    checkIn: "MoodEntry",
    pattern: "MoodEntry",
    entry: "JournalEntry",
    insight: "JournalEntry",
    report: "WeeklyReport",
    thoughtRecord: "CbtProgress",
} as const satisfies Record<CardKind, string>;

export const messageDescriptor = {
    schema: messageSchema,
    noun: ["message"],
    key: "id",
    // A conversation can go on for weeks, so each message goes by its own day.
    date: { field: "localDate", is: "day", orInstant: "createdAt" },
    withinDates({ text }, range) {
        const { card } = splitMessage(text);
        return card && !isCardWithin(card, range)
            ? { text: withCardLeftOut(text) }
            : {};
    },
    withinTypes({ text }, types) {
        const { card } = splitMessage(text);
        return card && !types.includes(QUOTED_ON_CARD[card.kind])
            ? { text: withCardLeftOut(text) }
            : {};
    },
    order: ["position"],
    blankWriting: { text: "" },
    isMostlyWriting: true,
    aiMark: {
        name: "aiGenerated",
        after: "role",
        of: ({ role }) => role === "assistant",
    },
    selected: { by: "choiceOf", other: "Conversation" },
    parent: {
        ifMissing: "no-conversation",
        field: "conversationId",
        to: "Conversation",
        namesColumn: "conversationTitle",
    },
    merge(ours, theirs) {
        const isAnswered = ours.status !== "sent" && theirs.status === "sent";
        const [kept, other] = isAnswered ? [theirs, ours] : [ours, theirs];
        // Either copy may come from a selection, without its card.
        return kept.text === withCardLeftOut(other.text)
            ? withValues(kept, { text: other.text })
            : kept;
    },
    // A message that was still `sending` will get no reply on this phone, so it
    // must offer Retry.
    onArrival: ({ status }) => ({
        status: status === "sending" ? "failed" : status,
    }),
} as const satisfies Descriptor<Message>;
