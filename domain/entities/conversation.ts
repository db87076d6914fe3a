import { z } from "zod";
import { titleFrom } from "@/domain/coach/conversationRules";
import { isWithin } from "@/domain/dates/localDate";
import type { Descriptor } from "./descriptor";
import { countField, idField, instantField, localDateField } from "./fields";
import { newerEdit, withValues } from "./mergeRules";
import { type Message, whenSent } from "./message";

export const conversationSchema = z.object({
    id: idField,
    title: z.string(),
    createdAt: instantField,
    localDate: localDateField,
    lastMessageAt: instantField,
    messageCount: countField,
    updatedAt: instantField,
});

export type Conversation = z.infer<typeof conversationSchema>;

export const conversationDescriptor = {
    schema: conversationSchema,
    noun: ["conversation"],
    key: "id",
    nameField: "title",
    date: { field: "localDate", is: "day" },
    withinDates(
        { localDate, messageCount },
        range,
        messages: readonly Message[]
    ) {
        if (isWithin(localDate, range) && messages.length >= messageCount)
            return {};
        // The title may quote a message from another day.
        const [first, last] = [messages[0], messages.at(-1)];
        if (!first || !last) return { title: "", messageCount: 0 };
        return {
            title: titleFrom(first.text),
            createdAt: first.createdAt,
            localDate: whenSent(first).localDate,
            lastMessageAt: last.createdAt,
            messageCount: messages.length,
        };
    },
    order: ["createdAt", "id"],
    blankWriting: { title: "" },
    isMostlyWriting: true,
    selected: { by: "choice", label: "Coach conversations" },
    // Either copy may come from an export of some dates, so the earliest start and
    // the latest message are kept.
    merge(ours, theirs) {
        const newer = newerEdit(ours, theirs);
        const other = newer === ours ? theirs : ours;
        const { createdAt, localDate } =
            other.createdAt < newer.createdAt ? other : newer;
        const { lastMessageAt } =
            other.lastMessageAt > newer.lastMessageAt ? other : newer;
        return withValues(newer, { createdAt, localDate, lastMessageAt });
    },
} as const satisfies Descriptor<Conversation>;
