import {
    buttonsOf,
    findConversation,
    helpMarkOf,
} from "@/database/repositories/conversations";
import { listMessages } from "@/database/repositories/messages";
import { conversations, messages } from "@/database/schema/records";
import type { Conversation } from "@/domain/entities/conversation";
import type { Message } from "@/domain/entities/message";
import type { ReplyButton } from "@/domain/relay/replyButtons";
import { useRecords } from "@/hooks/records/useRecords";

export type StoredChat = {
    id: string;
    /** Null until the first message is sent. */
    conversation: Conversation | null;
    messages: Message[];
    /** The model has asked for the crisis card in this conversation. */
    needsHelp: boolean;
    /** By the id of the reply that ends with it. */
    buttons: Record<string, ReplyButton>;
};

export function useConversation(id: string) {
    return useRecords({
        key: ["conversation", id],
        from: [conversations, messages, helpMarkOf(id), buttonsOf(id)],
        read: async (db): Promise<StoredChat> => ({
            id,
            conversation: await findConversation(db, id),
            messages: await listMessages(db, id),
            needsHelp: (await helpMarkOf(id).read(db)) !== null,
            buttons: (await buttonsOf(id).read(db)) ?? {},
        }),
    });
}
