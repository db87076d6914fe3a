import { VISITORS } from "@/data/pond/visitors";
import {
    addDays,
    type LocalDate,
    MS_PER_MINUTE,
    toLocalDate,
} from "@/domain/dates/localDate";
import {
    type Visitor,
    VISITOR_IDS,
    type VisitorId,
} from "@/domain/entities/visitor";
import type { Deed, DeedCounts } from "./visitorKind";

/** So many days without a check-in are a break. */
export const BREAK_DAYS = 3;
const LEAST_GAP_MS = 8 * 60 * MS_PER_MINUTE;

type Arrival = Pick<Visitor, "localDate" | "arrivedAt">;

/**
 * One a day. The hours between keep midnight or a flight east from bringing two
 * together, and tomorrow's date covers a flight west. An arrival that a wrong
 * clock dated far ahead holds nobody up.
 */
export function hasRoomToday(past: readonly Arrival[], now: Date): boolean {
    const today = toLocalDate(now);
    const tomorrow = addDays(today, 1);
    return past.every(
        ({ localDate, arrivedAt }) =>
            localDate !== today &&
            localDate !== tomorrow &&
            Math.abs(now.getTime() - Date.parse(arrivedAt)) >= LEAST_GAP_MS
    );
}

export function stillToCome(met: readonly Visitor[]): VisitorId[] {
    return VISITOR_IDS.filter(id => !met.some(visitor => visitor.id === id));
}

const needsOf = (id: VisitorId) =>
    Object.entries(VISITORS[id].needs) as [Deed, number][];

/** For each deed that these visitors come for, the most that any of them needs. */
export function mostNeeded(ids: readonly VisitorId[]): Map<Deed, number> {
    const most = new Map<Deed, number>();
    for (const [deed, count] of ids.flatMap(needsOf))
        most.set(deed, Math.max(count, most.get(deed) ?? 0));
    return most;
}

/** From 0 to 1, at which it is on its way. */
export function nearness(id: VisitorId, done: DeedCounts): number {
    const shares = needsOf(id).map(
        ([deed, count]) => (done[deed] ?? 0) / count
    );
    return Math.min(1, Math.max(...shares));
}

/** The first who is due. Someone who is back after a break meets the turtle before the rest. */
export function nextVisitor(
    met: readonly Visitor[],
    done: DeedCounts
): VisitorId | undefined {
    const due = stillToCome(met).filter(id => nearness(id, done) === 1);
    const isBack = met.length > 0 && done.returns && due.includes("turtle");
    return isBack ? "turtle" : due[0];
}

export function newcomerOn(met: readonly Visitor[], day: LocalDate) {
    return met.filter(({ localDate }) => localDate === day).at(-1)?.id;
}

/** "A turtle came by". */
export function describeArrival(id: VisitorId): string {
    const name = VISITORS[id].name.toLowerCase();
    return `${/^[aeiou]/.test(name) ? "An" : "A"} ${name} ${VISITORS[id].arrival}`;
}
