export const SKIP_REASONS = {
    "bad-date": "the date can't be read",
    "no-mood": "there is no mood",
    "mood-skipped": "its mood is set to be skipped",
    "other-kind": "it is not a record of a mood",
    repeated: "it is in the file twice",
    damaged: "it is damaged",
    "no-conversation": "its conversation is missing",
    "no-tag": "its tag is missing",
} as const;

export type SkipReason = keyof typeof SKIP_REASONS;

/** A row or record that stays behind. */
export type Skipped = {
    /** From 1, not counting the header or empty rows. */
    record: number;
    reason: SkipReason;
    /** Where the user will find it, such as "Row 14". */
    place: string;
    /** Enough of it to recognise. May be empty. */
    excerpt: string;
};

/** Anything else that stays behind, such as a column or a file's photos. */
export type LeftBehind = { title: string; detail: string };
