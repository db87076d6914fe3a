import * as logger from "firebase-functions/logger";
import OpenAI from "openai";
import { RelayError } from "@/domain/relay/RelayError";
import { startSilenceTimer } from "@/domain/relay/timeLimits";
import type { Model } from "./model";

export const TOKEN_FIELDS = ["max_tokens", "max_completion_tokens"] as const;

type ModelSettings = {
    baseUrl: string;
    name: string;
    apiKey: string;
    /** Servers disagree about the name of the limit on an answer's length. */
    tokenField: (typeof TOKEN_FIELDS)[number];
};

const ANSWER_TOKENS = 1000;

/** Shorter than the app's wait, so that the app is told why a call failed. */
const MODEL_SILENCE_MS = 25_000;

/** A client for any server that speaks the OpenAI chat protocol. */
export function createOpenAiModel(
    settings: ModelSettings,
    silenceMs = MODEL_SILENCE_MS
): Model {
    const client = new OpenAI({
        baseURL: settings.baseUrl,
        apiKey: settings.apiKey,
        // One counted call is one request; the user has Retry.
        maxRetries: 0,
        logLevel: "off",
    });

    return {
        async *answer(prompt, signal) {
            const silence = new AbortController();
            const timer = startSilenceTimer(silenceMs, () => silence.abort());
            try {
                const chunks = await client.chat.completions.create(
                    {
                        model: settings.name,
                        messages: prompt,
                        stream: true,
                        [settings.tokenField]: ANSWER_TOKENS,
                    },
                    {
                        signal: AbortSignal.any(
                            signal ? [silence.signal, signal] : [silence.signal]
                        ),
                    }
                );
                for await (const { choices } of chunks) {
                    const { delta, finish_reason: ending } = choices[0] ?? {};
                    if (delta?.refusal || ending === "content_filter")
                        throw new RelayError("refused");
                    if (delta?.content) {
                        timer.restart();
                        yield delta.content;
                    }
                    if (ending === "length") break;
                    if (ending) return;
                }
                // The library ends an aborted or cut stream without an error.
                throw new Error("The answer is incomplete");
            } catch (error) {
                if (error instanceof RelayError) throw error;
                if (signal?.aborted) throw new RelayError("cancelled");
                const reason = silence.signal.aborted
                    ? "timeout"
                    : "unavailable";
                // A vendor's error can quote the prompt, so only its status is kept.
                logger.warn("The model did not answer", {
                    reason,
                    status:
                        error instanceof OpenAI.APIError ? error.status : null,
                });
                throw new RelayError(reason);
            } finally {
                timer.stop();
            }
        },
    };
}
