import type { RelayRequest } from "@/domain/relay/contract";

export function aReplyRequest(
    text: string,
    fields: Partial<RelayRequest<"coachReply">> = {}
): RelayRequest<"coachReply"> {
    return {
        conversationId: "a",
        ticket: "",
        memory: "",
        messages: [{ role: "user", text }],
        moods: [null, 3, 3.5, null, 2, 4, 4],
        ...fields,
    };
}
