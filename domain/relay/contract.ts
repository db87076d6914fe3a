// Everything that passes between the app and the relay. Both sides check it.
import { z } from "zod";
import { MEMORY_LIMIT } from "@/domain/entities/coachMemory";
import { idField, localDateField } from "@/domain/entities/fields";
import {
    CONTEXT_DAYS,
    CONTEXT_MESSAGES,
    ENTRY_TEXT_LIMIT,
    MESSAGE_LIMIT,
    MESSAGES_PER_CONVERSATION,
    REPLY_LIMIT,
} from "./limits";
import { REPLY_BUTTONS } from "./replyButtons";

const words = (limit: number) => z.string().max(limit).regex(/\S/);
const summary = z.string().max(MEMORY_LIMIT);
const ticket = z.string().max(128);

const turn = z.discriminatedUnion("role", [
    z.strictObject({ role: z.literal("user"), text: words(MESSAGE_LIMIT) }),
    z.strictObject({ role: z.literal("assistant"), text: words(REPLY_LIMIT) }),
]);

export type Turn = z.infer<typeof turn>;

/** What the model wrote, or the next piece of it while it streams. */
export const modelTextSchema = z.object({
    text: z.string(),
    /** The model asks the app to open the crisis card. */
    needsHelp: z.boolean(),
});

export type ModelText = z.infer<typeof modelTextSchema>;

const replySchema = modelTextSchema.extend({
    /** A button that this release does not know is dropped, and the reply is kept. */
    button: z.enum(REPLY_BUTTONS).optional().catch(undefined),
});

export type Reply = z.infer<typeof replySchema>;

export const RELAY_CALLS = {
    createConversation: {
        request: z.strictObject({
            conversationId: idField,
            localDate: localDateField,
        }),
        result: z.object({ ticket }),
    },
    coachReply: {
        request: z.strictObject({
            conversationId: idField,
            ticket,
            memory: summary,
            messages: z
                .array(turn)
                .max(CONTEXT_MESSAGES)
                .refine(turns => turns.at(-1)?.role === "user"),
            /** Daily averages ending today; null for a day with no check-in. */
            moods: z
                .array(z.number().min(1).max(5).nullable())
                .length(CONTEXT_DAYS),
        }),
        result: replySchema,
    },
    condenseMemory: {
        request: z.strictObject({
            memory: summary,
            messages: z.array(turn).min(1).max(MESSAGES_PER_CONVERSATION),
        }),
        result: z.object({ summary }),
    },
    journalInsight: {
        request: z.strictObject({ text: words(ENTRY_TEXT_LIMIT) }),
        result: modelTextSchema,
    },
};

export type RelayCall = keyof typeof RELAY_CALLS;

export type RelayRequest<Call extends RelayCall> = z.infer<
    (typeof RELAY_CALLS)[Call]["request"]
>;

export type RelayResult<Call extends RelayCall> = z.infer<
    (typeof RELAY_CALLS)[Call]["result"]
>;
