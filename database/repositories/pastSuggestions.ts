import type { Queries } from "@/database/database";
import type { LocalDate } from "@/domain/dates/localDate";
import { idField } from "@/domain/entities/fields";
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

/** Written by release 1.0: the check-in after which its offer of breathing was dismissed. */
const breathingDeclinedAfter = stateValue("tools.offerDeclinedAfter", idField);

export async function readPastSuggestions(
    db: Queries
): Promise<PastSuggestions> {
    const past = await pastSuggestions.read(db);
    if (past) return past;
    const checkInId = await breathingDeclinedAfter.read(db);
    return checkInId ? { nextStep: { answered: [checkInId] } } : {};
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
