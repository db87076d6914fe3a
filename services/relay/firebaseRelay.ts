import {
    type ModelText,
    modelTextSchema,
    RELAY_CALLS,
    type RelayCall,
    type RelayRequest,
    type RelayResult,
} from "@/domain/relay/contract";
import { reasonInDetails } from "@/domain/relay/errorDetails";
import { RELAY_SILENCE_MS } from "@/domain/relay/limits";
import { RelayError, type RelayFailure } from "@/domain/relay/RelayError";
import { startSilenceTimer } from "@/domain/relay/timeLimits";
import type { Account } from "@/services/account/account";
import type { Backend } from "@/services/backend/backend";
import type { Relay } from "./relay";

type Connection = { backend: Backend; account: Account };

function reasonFor(error: unknown): RelayFailure {
    if (error instanceof RelayError) return error.reason;
    return reasonInDetails(error) ?? "unavailable";
}

/** Every call streams, because only a streamed call can be aborted. */
async function stream(
    { backend, account }: Connection,
    call: { name: RelayCall; request: unknown; signal: AbortSignal },
    onChunk: (chunk: unknown) => void
): Promise<unknown> {
    const { name, request, signal } = call;
    await account.signIn().catch(() => {
        throw new RelayError("offline");
    });
    if (signal.aborted) return null;

    const answer = await backend.callable(name).stream(request, {
        signal,
    });
    // An error rejects both `data` and the loop.
    answer.data.catch(() => {});
    for await (const chunk of answer.stream) {
        if (!signal.aborted) onChunk(chunk);
    }
    // After an error page or a cut stream, `data` never settles.
    return Promise.race([answer.data, Promise.resolve(null)]);
}

export function firebaseRelay(
    connection: Connection,
    silenceMs = RELAY_SILENCE_MS
): Relay {
    const underWay = new Set<(reason: RelayFailure) => void>();

    function call<Name extends RelayCall>(
        name: Name,
        request: RelayRequest<Name>,
        onPiece?: (piece: ModelText) => void
    ): Promise<RelayResult<Name>> {
        return new Promise((resolve, reject) => {
            const controller = new AbortController();
            const timer = startSilenceTimer(silenceMs, () => fail("timeout"));
            function release() {
                timer.stop();
                underWay.delete(fail);
            }
            function fail(reason: RelayFailure) {
                release();
                controller.abort();
                reject(new RelayError(reason));
            }

            underWay.add(fail);
            stream(
                connection,
                { name, request, signal: controller.signal },
                chunk => {
                    timer.restart();
                    onPiece?.(modelTextSchema.parse(chunk));
                }
            )
                .then(data => {
                    const result = RELAY_CALLS[name].result.parse(data);
                    release();
                    resolve(result as RelayResult<Name>);
                })
                .catch(error => fail(reasonFor(error)));
        });
    }

    return {
        createConversation: request => call("createConversation", request),
        coachReply: (request, onPiece) => call("coachReply", request, onPiece),
        condenseMemory: request => call("condenseMemory", request),
        journalInsight: (request, onPiece) =>
            call("journalInsight", request, onPiece),
        cancelAll: () => underWay.forEach(fail => fail("cancelled")),
    };
}
