import { MAX_RATING } from "@/domain/entities/fields";
import { type Item, writtenItems } from "./answers";

/** A step rated more than this above the suggested rating is too hard to begin with. */
const REACH = 20;

const heightOf = (rung: Item) => rung.rating ?? MAX_RATING + 1;

/** Easiest first, with unrated steps at the end. */
export function rungsOf(items: Item[] | undefined): Item[] {
    return writtenItems(items).sort((a, b) => heightOf(a) - heightOf(b));
}

/** The step nearest to the suggested rating, or null when all are too hard. */
export function firstRung(items: Item[], startNear?: number): Item | null {
    if (startNear === undefined) return rungsOf(items)[0] ?? null;
    const distance = (rung: Item) => Math.abs(heightOf(rung) - startNear);
    const [nearest] = rungsOf(items)
        .filter(rung => heightOf(rung) <= startNear + REACH)
        .sort((a, b) => distance(a) - distance(b) || heightOf(a) - heightOf(b));
    return nearest ?? null;
}
