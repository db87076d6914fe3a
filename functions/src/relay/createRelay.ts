import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import {
    type ModelText,
    RELAY_CALLS,
    type RelayCall,
    type RelayRequest,
    type RelayResult,
} from "@/domain/relay/contract";
import { RelayError } from "@/domain/relay/RelayError";
import { callerOf } from "@/functions/src/caller";
import { type Host, keyedHash } from "@/functions/src/host";
import { handlers } from "./handlers";
import type { Model } from "./model/model";
import { toHttpsError } from "./toHttpsError";
import { createUsage } from "./usage";

/** The four callables. `openModel` runs inside a call, where secrets can be read. */
export function createRelay(
    host: Host,
    openModel: () => Model | null,
    modelSecrets: Host["secrets"] = []
) {
    const options = {
        secrets: [...host.secrets, ...modelSecrets],
        timeoutSeconds: 120,
        concurrency: 80,
        maxInstances: 20,
    };
    let model: Model | null = null;

    const callable = <Call extends RelayCall>(name: Call) =>
        onCall<unknown, Promise<RelayResult<Call>>, ModelText>(
            options,
            async (request, response) => {
                const now = host.now(request);
                const caller = callerOf(request, now);
                // With no content type, iOS holds back the first 512 bytes.
                if (request.acceptsStreaming)
                    request.rawRequest.res?.type("text/event-stream");
                try {
                    const { data } = RELAY_CALLS[name].request.safeParse(
                        request.data
                    );
                    if (!data) throw new RelayError("invalid");
                    model ??= openModel();
                    if (!model) throw new RelayError("switchedOff");

                    return await handlers[name](data as RelayRequest<Call>, {
                        ...caller,
                        now,
                        model,
                        usage: createUsage(getFirestore()),
                        freeTokensPerDay: host.freeTokensPerDay,
                        hash: (...parts) => keyedHash(host, ...parts),
                        signal: response?.signal,
                        // A failed write means that the app has hung up, which the signal reports.
                        sendPiece: piece =>
                            void response?.sendChunk(piece).catch(() => {}),
                    });
                } catch (error) {
                    throw toHttpsError(error);
                }
            }
        );

    return {
        createConversation: callable("createConversation"),
        coachReply: callable("coachReply"),
        condenseMemory: callable("condenseMemory"),
        journalInsight: callable("journalInsight"),
    };
}
