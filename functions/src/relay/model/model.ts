export type ChatMessage = {
    role: "system" | "user" | "assistant";
    content: string;
};

export type AnswerOptions = {
    signal?: AbortSignal;
    /** Told how many tokens the call used, prompt included. Not called if that is unknown. */
    onCost(tokens: number): void;
};

export interface Model {
    /**
     * Yields the answer piece by piece. It ends only after a whole answer;
     * anything less throws a `RelayError`.
     */
    answer(
        prompt: ChatMessage[],
        options: AnswerOptions
    ): AsyncIterable<string>;
}
