export type CardKind =
    "checkIn" | "entry" | "insight" | "pattern" | "report" | "thoughtRecord";

/**
 * A record to talk about. An insight has the id of its entry, a pattern that of
 * its tag, and a report the date of its Monday.
 */
export type Topic = { kind: CardKind; id: string };
