import type { Relay } from "@/services/relay/relay";

/** A relay that answers at once. Each method is a Jest mock. */
export function fakeRelay() {
    return {
        createConversation: jest.fn(async ({ conversationId }) => ({
            ticket: `ticket for ${conversationId}`,
        })),
        coachReply: jest.fn(async (_request, onPiece) => {
            const reply = { text: "Tell me more.", needsHelp: false };
            onPiece(reply);
            return reply;
        }),
        condenseMemory: jest.fn(async _request => ({
            summary: "Likes long walks.",
        })),
        journalInsight: jest.fn(async _request => ({
            text: "You notice small kindnesses.",
            needsHelp: false,
        })),
        cancelAll: jest.fn(),
    } satisfies Relay;
}
