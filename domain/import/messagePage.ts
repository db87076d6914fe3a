import type { Message } from "@/domain/entities/message";
import { countEach } from "@/domain/lists/countEach";
import { sumOf } from "@/domain/lists/sumOf";

/**
 * Some of a file's messages. Years of them do not fit in memory, so only their
 * ids are held, and the rest is read from the file again when it is needed.
 */
export type MessagePage = {
    ids: string[];
    countByConversation: Map<string, number>;
    read(): Promise<Message[]>;
};

/** `readAgain` must give these messages, and may give others too. */
export function toMessagePage(
    messages: readonly Message[],
    readAgain: () => Promise<Message[]>
): MessagePage {
    const ids = messages.map(each => each.id);
    return {
        ids,
        countByConversation: countEach(
            messages.map(each => each.conversationId)
        ),
        async read() {
            // Of two messages with one id, the first is the one that was kept.
            const wanted = new Set(ids);
            return (await readAgain()).filter(({ id }) => wanted.delete(id));
        },
    };
}

export function countMessages(pages: readonly MessagePage[]): number {
    return sumOf(pages, page => page.ids.length);
}
