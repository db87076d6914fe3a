import { spanOf } from "@/domain/dates/calendar";
import { DAYS_PER_WEEK, daysBetween } from "@/domain/dates/localDate";
import {
    DATE_ORDERS,
    type DateOrder,
    type DateQuestion,
    type DiaryRow,
} from "./diary";

/**
 * Weighs two kinds of evidence: how many of the dates an order can read, and
 * whether it keeps neighbouring rows within days of each other, as a diary
 * does. One date alone settles nothing, since it may be mistyped.
 */
export function findDateOrder(rows: readonly DiaryRow[]): DateQuestion {
    const dates = rows.map(row => row.date);
    const daysUnder = (order: DateOrder) =>
        dates.map(date => date[order]).filter(day => day !== null);
    const lead = (a: DateOrder, b: DateOrder) =>
        daysUnder(a).length - daysUnder(b).length;
    const covers = (a: DateOrder, b: DateOrder) =>
        dates.every(date => !date[b] || date[a] === date[b]);

    /**
     * How often `order` puts a row within a week of the one before, among the dates
     * that `rival` can read too.
     */
    function shortSteps(order: DateOrder, rival: DateOrder): number {
        const days = dates.flatMap(date => (date[rival] && date[order]) ?? []);
        return days.filter((day, index) => {
            const step = Math.abs(daysBetween(days[index - 1] ?? day, day));
            return step > 0 && step <= DAYS_PER_WEEK;
        }).length;
    }
    const isCloser = (a: DateOrder, b: DateOrder) =>
        shortSteps(a, b) >= 2 * shortSteps(b, a) + 2;
    const rulesOut = (a: DateOrder, b: DateOrder) =>
        lead(a, b) > 1 ? !isCloser(b, a) : lead(a, b) === 1 && isCloser(a, b);
    const isLikelier = (a: DateOrder, b: DateOrder) =>
        rulesOut(a, b) || (lead(a, b) >= -1 && isCloser(a, b));

    // An order is left out if another reads all of its dates the same way.
    const orders = DATE_ORDERS.filter(
        (order, place) =>
            !DATE_ORDERS.some(
                (other, otherPlace) =>
                    covers(other, order) &&
                    (otherPlace < place || !covers(order, other))
            )
    );
    const winnerBy = (beats: typeof rulesOut) =>
        orders.find(a => orders.every(b => a === b || beats(a, b)));
    const settled = winnerBy(rulesOut);

    const disputed = rows.filter(({ date }) =>
        orders.some(a => orders.some(b => date[a] !== date[b]))
    );
    const example =
        disputed.find(({ date }) => orders.every(order => date[order])) ??
        disputed[0];
    return {
        example: example?.writtenDate ?? "",
        choices: orders.flatMap(order => {
            const days = daysUnder(order);
            const range = spanOf(days);
            return range
                ? { order, range, unread: rows.length - days.length }
                : [];
        }),
        proposal: settled ?? winnerBy(isLikelier) ?? null,
        isSettled: settled !== undefined,
    };
}
