import type { Conversation } from "@/domain/entities/conversation";
import type { Message } from "@/domain/entities/message";

/** The rows of one finished conversation, titled "Earlier talk". */
export function aConversation(lines: string[]) {
    const createdAt = "2027-01-20T17:00:00.000Z";
    const conversation: Conversation = {
        id: "earlier",
        title: "Earlier talk",
        createdAt,
        localDate: "2027-01-20",
        lastMessageAt: createdAt,
        messageCount: lines.length,
        updatedAt: createdAt,
    };
    const messages = lines.map((text, position): Message => ({
        id: `earlier-${position}`,
        conversationId: conversation.id,
        position,
        role: position % 2 === 0 ? "user" : "assistant",
        text,
        createdAt,
        status: "sent",
        localDate: null,
        localTime: null,
    }));
    return { conversations: [conversation], messages };
}

export const numberedLines = (count: number) =>
    Array.from({ length: count }, (_, index) => `Line ${index + 1}.`);
