import type { ModelText } from "@/domain/relay/contract";
import type { Caller } from "@/functions/src/caller";
import type { Model } from "./model/model";
import type { Usage } from "./usage";

/** One signed-in call, and what it may use. */
export type CallContext = Caller & {
    now: Date;
    model: Model;
    usage: Usage;
    freeTokensPerDay: number;
    signal?: AbortSignal;
    hash(...parts: string[]): string;
    sendPiece(piece: ModelText): void;
};
