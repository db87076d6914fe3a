export const NOTICED_LIMIT = 500;

export const SENSES = ["see", "feel", "hear", "smell", "taste"] as const;
export type Sense = (typeof SENSES)[number];

/** What was typed for each sense, if anything. */
export type Noticed = Partial<Record<Sense, string>>;

/** Five things to see, down to one to taste. */
export function thingsToNotice(sense: Sense): number {
    return SENSES.length - SENSES.indexOf(sense);
}

/** A line for each sense that has any text. */
export function groundingNote(noticed: Noticed): string | null {
    const lines = SENSES.flatMap(sense => {
        const text = noticed[sense]?.trim();
        return text ? `I could ${sense}: ${text}` : [];
    });
    return lines.join("\n") || null;
}
