import type { Queries } from "@/database/database";
import type { LocalDate } from "@/domain/dates/localDate";
import {
    type PastSuggestions,
    pastSuggestionsSchema,
} from "@/domain/home/suggestion";
import { stateValue } from "./storedValue";

/**
 * How many answers are kept for each kind of suggestion, so that the list does not
 * grow for ever.
 */
const ANSWERS_KEPT = 100;

export const pastSuggestions = stateValue(
    "home.suggestions",
    pastSuggestionsSchema
);

export async function readPastSuggestions(
    db: Queries
): Promise<PastSuggestions> {
    return (await pastSuggestions.read(db)) ?? {};
}

type PastOfKind = PastSuggestions[string];

function update(
    db: Queries,
    kind: string,
    change: (past: PastOfKind) => PastOfKind
) {
    return db.transaction(async tx => {
        const past = await readPastSuggestions(tx);
        const own = past[kind] ?? {};
        await pastSuggestions.write(tx, {
            ...past,
            [kind]: { ...own, ...change(own) },
        });
    });
}

export function markSuggestionAnswered(
    db: Queries,
    kind: string,
    occasion: string
) {
    return update(db, kind, ({ answered = [] }) => ({
        answered: [...answered, occasion].slice(-ANSWERS_KEPT),
    }));
}

export function markSuggestionShown(
    db: Queries,
    kind: string,
    shownOn: LocalDate
) {
    return update(db, kind, () => ({ shownOn }));
}
