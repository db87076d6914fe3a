import type {
    ModelText,
    RelayRequest,
    RelayResult,
} from "@/domain/relay/contract";

/** The way to the model. Every call settles, and rejects only with a `RelayError`. */
export interface Relay {
    createConversation(
        request: RelayRequest<"createConversation">
    ): Promise<RelayResult<"createConversation">>;
    coachReply(
        request: RelayRequest<"coachReply">,
        onPiece: (piece: ModelText) => void
    ): Promise<RelayResult<"coachReply">>;
    condenseMemory(
        request: RelayRequest<"condenseMemory">
    ): Promise<RelayResult<"condenseMemory">>;
    journalInsight(
        request: RelayRequest<"journalInsight">,
        onPiece: (piece: ModelText) => void
    ): Promise<ModelText>;
    /** Ends every call under way as `cancelled`. Later calls work as usual. */
    cancelAll(): void;
}
