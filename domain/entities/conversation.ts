import { z } from "zod";
import type { Descriptor } from "./descriptor";
import { countField, idField, instantField, localDateField } from "./fields";
import { newerEdit } from "./mergeRules";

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
    order: ["createdAt", "id"],
    blankWriting: { title: "" },
    isMostlyWriting: true,
    selected: { by: "choice", label: "Coach conversations" },
    merge: newerEdit,
} as const satisfies Descriptor<Conversation>;
