import { z } from "zod";
import { countField, idField, instantField } from "./fields";

export const messageSchema = z.object({
    id: idField,
    conversationId: idField,
    /** Its place in the conversation, which holds when the clock is changed. */
    position: countField,
    role: z.enum(["user", "assistant"]),
    text: z.string(),
    createdAt: instantField,
    status: z.enum(["sending", "sent", "failed"]),
});

export type Message = z.infer<typeof messageSchema>;
