export type ChatMessage = {
    role: "system" | "user" | "assistant";
    content: string;
};

export interface Model {
    /**
     * Yields the answer piece by piece. It ends only after a whole answer;
     * anything less throws a `RelayError`.
     */
    answer(prompt: ChatMessage[], signal?: AbortSignal): AsyncIterable<string>;
}
