import type { CardKind } from "./card";

/**
 * A record to talk about. An insight has the id of its entry, a pattern that of
 * its tag, and a report the date of its Monday.
 */
export type Topic = { kind: CardKind; id: string };
