import { VISITORS } from "@/data/pond/visitors";
import type { LocalDate } from "@/domain/dates/localDate";
import { editOrder } from "@/domain/entities/mergeRules";
import type { Visitor, VisitorId } from "@/domain/entities/visitor";
import { type Place, PLACES } from "./visitorKind";

export const SEATS_PER_PLACE = 2;

const livingIn = (place: Place, met: readonly Visitor[]) =>
    met.filter(({ id }) => VISITORS[id].place === place);

/** Today's newcomer has the best claim, then the user's latest choices, then the newest of the rest. */
function sittersIn(place: Place, met: readonly Visitor[], today: LocalDate) {
    const newestFirst = livingIn(place, met).reverse();
    const unchosen = newestFirst.filter(each => each.isSitting === null);
    return [
        ...unchosen.filter(each => each.localDate === today),
        ...newestFirst.filter(each => each.isSitting).sort(editOrder),
        ...unchosen.filter(each => each.localDate !== today),
    ].slice(0, SEATS_PER_PLACE);
}

/** Who is at the pond. `met` and the result are in the order of arrival. */
export function listSitters(
    met: readonly Visitor[],
    today: LocalDate
): VisitorId[] {
    const sitters = PLACES.flatMap(place => sittersIn(place, met, today));
    return met.filter(each => sitters.includes(each)).map(({ id }) => id);
}

/**
 * The records that change when the user seats a visitor or lets it rest. The
 * others of its place are settled too, so that nobody slips into a seat that was
 * cleared. In a full place, the one with the least claim makes room.
 */
export function seatChanges(
    met: readonly Visitor[],
    { id, isSitting }: { id: VisitorId; isSitting: boolean },
    today: LocalDate,
    updatedAt: string
): Visitor[] {
    const { place } = VISITORS[id];
    const staying = sittersIn(place, met, today)
        .filter(each => each.id !== id)
        .slice(0, SEATS_PER_PLACE - Number(isSitting));

    return livingIn(place, met).flatMap(visitor => {
        if (visitor.id === id) return { ...visitor, isSitting, updatedAt };
        const stays = staying.includes(visitor);
        if (visitor.isSitting === stays) return [];
        // A moment earlier, so that the one who was picked is the last to make room.
        const settledAt = new Date(Date.parse(updatedAt) - 1).toISOString();
        return { ...visitor, isSitting: stays, updatedAt: settledAt };
    });
}
