import { z } from "zod";
import { countField, idField, instantField, localDateField } from "./fields";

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
