import type { RelayRequest } from "@/domain/relay/contract";
import { HELP_MARKER } from "@/functions/src/relay/helpMarker";
import type { ChatMessage } from "@/functions/src/relay/model/model";
import { INSIGHT_INSTRUCTIONS } from "@/functions/src/relay/prompts/insightPrompt";
import { MEMORY_INSTRUCTIONS } from "@/functions/src/relay/prompts/memoryPrompt";
import { showsRisk, topicOf } from "./readMessage";
import { CRISIS_REPLY } from "./script/fixedAnswers";
import { ANY_TOPIC } from "./script/topic";
import { notesAfter } from "./scriptedNotes";
import { scriptedReply } from "./scriptedReply";

function notes({ memory, messages }: RelayRequest<"condenseMemory">): string {
    const heard = messages.flatMap(({ role, text }) =>
        role === "user" ? text : []
    );
    return notesAfter(memory, heard).join("\n") || ANY_TOPIC.note;
}

function insight({ text }: RelayRequest<"journalInsight">): string {
    if (showsRisk(text))
        return `${HELP_MARKER} ${CRISIS_REPLY.replaceAll("*", "")}`;
    return (topicOf(text) ?? ANY_TOPIC).insight;
}

export function scriptedAnswer([system, data, ...turns]: ChatMessage[]) {
    const request = JSON.parse(data?.content ?? "{}");
    if (system?.content === MEMORY_INSTRUCTIONS) return notes(request);
    if (system?.content === INSIGHT_INSTRUCTIONS) return insight(request);
    return scriptedReply(request, turns);
}
