export const FREE_CONVERSATIONS_PER_DAY = 10;

/** Replies, memory updates and insights together, per UTC day. */
export const MODEL_CALLS_PER_DAY = { free: 400, pro: 1500 } as const;

/** The size of those calls, with their prompts and their answers. */
export const MODEL_TOKENS_PER_DAY = {
    free: 1_200_000,
    pro: 10_000_000,
} as const;

export const MESSAGES_PER_CONVERSATION = 60;

/** How many of the latest messages go with a request for a reply. */
export const CONTEXT_MESSAGES = 20;
export const CONTEXT_DAYS = 7;

// Lengths, in characters.
export const MESSAGE_LIMIT = 2000;
export const REPLY_LIMIT = 4000;
/** A journal entry's title and body together. */
export const ENTRY_TEXT_LIMIT = 10_100;

/** The app gives up on a call after this long without a word. */
export const RELAY_SILENCE_MS = 30_000;
