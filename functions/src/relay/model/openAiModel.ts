import * as logger from "firebase-functions/logger";
import OpenAI from "openai";
import { REPLY_LIMIT } from "@/domain/relay/limits";
import { RelayError } from "@/domain/relay/RelayError";
import { startSilenceTimer } from "@/domain/relay/timeLimits";
import { lengthOf } from "@/domain/text/length";
import type { AnswerOptions, ChatMessage, Model } from "./model";
import { readChunks } from "./readChunks";
import { ANSWER_TOKENS, likelyTokensFor } from "./tokens";

export const TOKEN_FIELDS = ["max_tokens", "max_completion_tokens"] as const;

type ModelSettings = {
    baseUrl: string;
    name: string;
    apiKey: string;
    /** Servers disagree about the name of the limit on an answer's length. */
    tokenField: (typeof TOKEN_FIELDS)[number];
};

const TIME_LIMITS = {
    /** Shorter than the app's wait, so that the app is told why a call failed. */
    silenceMs: 25_000,
    /** Shorter than the function's own timeout, for the same reason. */
    totalMs: 60_000,
};

async function* readAnswer(
    response: Response,
    prompt: ChatMessage[],
    onCost: AnswerOptions["onCost"]
): AsyncIterable<string> {
    let answer = "";
    let ending: string | null | undefined;
    let tokens: number | undefined;
    try {
        for await (const chunk of readChunks(response)) {
            if (chunk.isRefusal) throw new RelayError("refused");
            answer += chunk.text;
            // A server that does not know the token field ignores the limit.
            if (lengthOf(answer) > REPLY_LIMIT)
                throw new Error("The answer is too long");
            if (chunk.text) yield chunk.text;
            ending ||= chunk.ending;
            // A token count that arrives before the answer has ended covers only
            // part of it.
            if (ending) tokens = chunk.tokens ?? tokens;
        }
        if (ending) tokens ??= likelyTokensFor(prompt, answer);
    } catch (error) {
        // If the answer had already ended, only the token count is lost, so the
        // answer is kept.
        if (!ending) throw error;
    }
    if (tokens) onCost(tokens);
    if (!ending || ending === "length")
        throw new Error("The answer is incomplete");
}

/** A client for any server that speaks the OpenAI chat protocol. */
export function createOpenAiModel(
    settings: ModelSettings,
    { silenceMs, totalMs } = TIME_LIMITS
): Model {
    const client = new OpenAI({
        baseURL: settings.baseUrl,
        apiKey: settings.apiKey,
        // No automatic retries, so that one counted call is one request. The user
        // has Retry.
        maxRetries: 0,
        logLevel: "off",
    });

    const send = (prompt: ChatMessage[], signal: AbortSignal) =>
        client.chat.completions
            .create(
                {
                    model: settings.name,
                    messages: prompt,
                    stream: true,
                    stream_options: { include_usage: true },
                    [settings.tokenField]: ANSWER_TOKENS,
                },
                { signal }
            )
            .asResponse();

    return {
        async *answer(prompt, { signal, onCost }) {
            const late = new AbortController();
            const silence = startSilenceTimer(silenceMs, () => late.abort());
            const deadline = setTimeout(() => late.abort(), totalMs);
            try {
                const response = await send(
                    prompt,
                    signal
                        ? AbortSignal.any([late.signal, signal])
                        : late.signal
                );
                for await (const piece of readAnswer(
                    response,
                    prompt,
                    onCost
                )) {
                    silence.restart();
                    yield piece;
                }
            } catch (error) {
                if (error instanceof RelayError) throw error;
                if (signal?.aborted) throw new RelayError("cancelled");
                const reason = late.signal.aborted ? "timeout" : "unavailable";
                const status: number | undefined =
                    error instanceof OpenAI.APIError ? error.status : undefined;
                const isUnreachable =
                    reason === "unavailable" &&
                    error instanceof OpenAI.APIConnectionError;
                // An outage is not billed, so it must not use up the day's
                // tokens. A 400 can be a filter that has read the prompt.
                if (isUnreachable || (status && status !== 400)) onCost(0);
                // A vendor's error can quote the prompt, so only its status is kept.
                logger.warn("The model did not answer", { reason, status });
                throw new RelayError(reason);
            } finally {
                silence.stop();
                clearTimeout(deadline);
            }
        },
    };
}
