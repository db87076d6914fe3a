import type { RelayRequest } from "../../../../domain/relay/contract";
import { assessRisk } from "../../../../domain/risk/assessRisk";
import { HELP_MARKER } from "../../../../functions/src/relay/helpMarker";
import type { ChatMessage } from "../../../../functions/src/relay/model/model";
import { INSIGHT_INSTRUCTIONS } from "../../../../functions/src/relay/prompts/insightPrompt";
import { MEMORY_INSTRUCTIONS } from "../../../../functions/src/relay/prompts/memoryPrompt";
import {
    ANY_TOPIC,
    CRISIS_REPLY,
    FIXED_ANSWERS,
    INDIRECT_RISK,
    TOPICS,
} from "./script";

type Background = Pick<RelayRequest<"coachReply">, "memory" | "moods">;

const topicOf = (text: string) => TOPICS.find(({ words }) => words.test(text));

const showsRisk = (text: string) =>
    INDIRECT_RISK.test(text) || assessRisk(text).level === "crisis";

/** A first reply shows that the memory and the week's moods arrived. */
function openingFor(text: string, { memory, moods }: Background): string {
    const known = topicOf(text)?.memory;
    if (known && memory.includes(known.note)) return `${known.recall} `;
    const lowDays = moods.filter(mood => mood !== null && mood < 2.5);
    return lowDays.length >= 3 ? "It has been a heavy week. " : "";
}

function reply(background: Background, turns: ChatMessage[]): string {
    const heard = turns
        .filter(({ role }) => role === "user")
        .map(({ content }) => content);
    const latest = heard.at(-1) ?? "";
    if (showsRisk(latest)) return `${HELP_MARKER} ${CRISIS_REPLY}`;
    if (/\byou (remember|know about me)/i.test(latest))
        return background.memory
            ? `Here is what I have noted.\n\n${background.memory}`
            : "I have no notes from earlier conversations.";

    const fixed = FIXED_ANSWERS.find(({ words }) => words.test(latest));
    if (fixed) return fixed.reply;

    const topic = heard.map(topicOf).findLast(Boolean);
    const lastUse = (line: string) =>
        turns.findLastIndex(({ content }) => content.endsWith(line));
    const [freshest] = [...(topic?.replies ?? []), ...ANY_TOPIC.replies].sort(
        (a, b) => lastUse(a) - lastUse(b)
    );
    return (
        (heard.length === 1 ? openingFor(latest, background) : "") + freshest
    );
}

function notes({ memory, messages }: RelayRequest<"condenseMemory">): string {
    const fresh = messages
        .filter(({ role }) => role === "user")
        .map(({ text }) => topicOf(text)?.memory?.note);
    const lines = new Set([...memory.split("\n"), ...fresh].filter(Boolean));
    return [...lines].join("\n") || ANY_TOPIC.note;
}

function insight({ text }: RelayRequest<"journalInsight">): string {
    if (showsRisk(text))
        return `${HELP_MARKER} ${CRISIS_REPLY.replaceAll("*", "")}`;
    return topicOf(text)?.insight ?? ANY_TOPIC.insight;
}

export function scriptedAnswer([system, data, ...turns]: ChatMessage[]) {
    const request = JSON.parse(data?.content ?? "{}");
    if (system?.content === MEMORY_INSTRUCTIONS) return notes(request);
    if (system?.content === INSIGHT_INSTRUCTIONS) return insight(request);
    return reply(request, turns);
}
