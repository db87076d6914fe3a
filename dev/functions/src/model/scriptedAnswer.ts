import type { RelayRequest } from "@/domain/relay/contract";
import { assessRisk } from "@/domain/risk/assessRisk";
import { HELP_MARKER, markerFor } from "@/functions/src/relay/markers";
import type { ChatMessage } from "@/functions/src/relay/model/model";
import { INSIGHT_INSTRUCTIONS } from "@/functions/src/relay/prompts/insightPrompt";
import { MEMORY_INSTRUCTIONS } from "@/functions/src/relay/prompts/memoryPrompt";
import {
    AFTER_CRISIS,
    CRISIS_REPLY,
    FIXED_ANSWERS,
    ON_ANY_SUBJECT,
    SUBJECTS,
} from "./script";

const normalise = (text: string) =>
    text.trim().toLowerCase().replaceAll("’", "'");

const subjectOf = (text: string) =>
    SUBJECTS.find(({ words }) => words.test(normalise(text)));

const showsRisk = (text: string) =>
    text.includes("#help") || assessRisk(text).level === "crisis";

function notes({ memory, messages }: RelayRequest<"condenseMemory">): string {
    const fresh = messages
        .filter(({ role, text }) => role === "user" && !showsRisk(text))
        .map(({ text }) => subjectOf(text)?.note);
    const all = new Set([...memory.split("\n"), ...fresh].filter(Boolean));
    return [...all].join("\n") || ON_ANY_SUBJECT.note;
}

function insight({ text }: RelayRequest<"journalInsight">): string {
    if (showsRisk(text)) return `${HELP_MARKER} ${CRISIS_REPLY}`;
    return (subjectOf(text) ?? ON_ANY_SUBJECT).insight;
}

function reply(
    { memory, moods }: RelayRequest<"coachReply">,
    turns: ChatMessage[]
): string {
    const heard = turns.flatMap(({ role, content }) =>
        role === "user" ? normalise(content) : []
    );
    const latest = heard.at(-1) ?? "";
    if (showsRisk(latest)) return `${HELP_MARKER} ${CRISIS_REPLY}`;
    const asked = /#button:(\w+)/.exec(latest)?.[1];
    if (asked) return `This might help. [[${asked}]]`;
    if (heard.some(showsRisk)) return AFTER_CRISIS;

    const fixed = FIXED_ANSWERS.find(([words]) => words.test(latest));
    if (fixed) return fixed[1];
    if (latest.includes("you remember"))
        return memory || "I have no notes about you yet.";
    if (latest.includes("my week been"))
        return `The averages that I was sent, out of 5: ${moods.map(mood => mood ?? "none").join(", ")}.`;

    const isNew = (line: string) =>
        !turns.some(({ content }) => content === line);
    const subject = heard.map(subjectOf).findLast(Boolean);
    if (subject) {
        const [opening, step] = subject.replies;
        if (!heard.slice(0, -1).some(subjectOf)) return opening;
        if (isNew(step)) return `${step} ${markerFor(subject.button)}`;
    }
    const { replies } = ON_ANY_SUBJECT;
    return replies.find(isNew) ?? replies[heard.length % replies.length]!;
}

export function scriptedAnswer([system, data, ...turns]: ChatMessage[]) {
    const request = JSON.parse(data?.content ?? "{}");
    if (system?.content === MEMORY_INSTRUCTIONS) return notes(request);
    if (system?.content === INSIGHT_INSTRUCTIONS) return insight(request);
    return reply(request, turns);
}
