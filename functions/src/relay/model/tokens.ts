import { sumOf } from "@/domain/lists/sumOf";
import type { ChatMessage } from "./model";

/** The model's server is told to stop an answer here. */
export const ANSWER_TOKENS = 1000;

/** Room for the marks that a server puts around each message. */
const TOKENS_AROUND_MESSAGE = 8;

function countMessages(
    messages: ChatMessage[],
    countText: (text: string) => number
): number {
    return sumOf(
        messages,
        ({ content }) => TOKENS_AROUND_MESSAGE + countText(content)
    );
}

/**
 * No token is smaller than a byte. Some tokenizers first normalise the text,
 * which can turn one character into eighteen, so the longer form is counted.
 */
const mostTokensIn = (text: string) =>
    Math.max(
        Buffer.byteLength(text),
        Buffer.byteLength(text.normalize("NFKC"))
    );

/** The most that a call can cost, in any script and with the longest answer. */
export const mostTokensFor = (prompt: ChatMessage[]) =>
    countMessages(prompt, mostTokensIn) + ANSWER_TOKENS;

/** Small Latin letters and spaces are four to a token. Everything else is counted at its worst. */
function likelyTokensIn(text: string): number {
    const others = text.replace(/[a-z ]/g, "");
    return Math.ceil((text.length - others.length) / 4) + mostTokensIn(others);
}

/** What a finished call probably cost, for a model that does not say. */
export const likelyTokensFor = (prompt: ChatMessage[], answer: string) =>
    countMessages(
        [...prompt, { role: "assistant", content: answer }],
        likelyTokensIn
    );
