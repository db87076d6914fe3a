/** The buttons that are still offered after words that show risk. */
const CALMING = ["box", "478", "coherent", "grounding"] as const;

/** All that a reply can lead to. The first three are breathing patterns. */
export const REPLY_BUTTONS = [...CALMING, "untangle", "write", "goal"] as const;

export type ReplyButton = (typeof REPLY_BUTTONS)[number];

export const isCalming = (button: ReplyButton) =>
    CALMING.some(each => each === button);
