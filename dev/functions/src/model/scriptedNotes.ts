import { excerpt } from "@/domain/text/clip";
import { showsRisk, topicOf } from "./readMessage";

const NAME = /\b(?:my name(?: is|['’]s)|(?:^|you can )call me) (\p{L}+)/iu;
const FACT =
    /\b(is (called|named)|name is|remember that|i (love(?! you)|enjoy|live|work (as|at|in)|have an? (dog|cat))|helps me)\b/i;
const FACT_LENGTH = 100;
const NOTES_KEPT = 12;

/** Notes on what a message states about the user, such as their name. */
export function factsIn(message: string): string[] {
    return message
        .split(/(?<=[.!?])\s+| and (?=[Ii] |my )/)
        .flatMap(sentence => {
            const name = NAME.exec(sentence)?.[1];
            if (name) return `You like to be called ${name}.`;
            return FACT.test(sentence) && !sentence.endsWith("?")
                ? `You said: “${excerpt(sentence, FACT_LENGTH)}”`
                : [];
        });
}

/** The memory's lines, once these messages of the user's have been taken in. */
export function notesAfter(memory: string, heard: string[]): string[] {
    const fresh = heard
        .filter(text => !showsRisk(text))
        .flatMap(text => [...factsIn(text), topicOf(text)?.note]);
    return [...new Set([...memory.split("\n"), ...fresh])]
        .flatMap(line => line || [])
        .slice(-NOTES_KEPT);
}
