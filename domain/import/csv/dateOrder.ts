import { spanOf } from "@/domain/dates/calendar";
import {
    DATE_ORDERS,
    type DateOrder,
    type DateQuestion,
    type DateReadings,
} from "@/domain/import/diary";

type WrittenDate = { text: string; readings: DateReadings };

/**
 * An order is ruled out by one that reads all of its rows and more, as a
 * single 31/01 does for month first. If two are left that differ, ask.
 */
export function findDateOrder(
    dates: readonly WrittenDate[]
): DateOrder | DateQuestion {
    const covers = (a: DateOrder, b: DateOrder) =>
        dates.every(({ readings }) => readings[a] || !readings[b]);
    const differenceOf = (a: DateOrder, b: DateOrder) =>
        dates.find(({ readings }) => readings[a] !== readings[b]);

    const possible = DATE_ORDERS.filter(
        order =>
            !DATE_ORDERS.some(
                other => covers(other, order) && !covers(order, other)
            )
    );
    const distinct = possible.filter((order, index) =>
        possible.slice(0, index).every(other => differenceOf(order, other))
    );
    const [first = "day-first", second] = distinct;
    if (!second) return first;
    return {
        example: differenceOf(first, second)?.text ?? "",
        choices: distinct.flatMap(order => {
            const range = spanOf(
                dates.flatMap(({ readings }) => readings[order] ?? [])
            );
            return range ? { order, range } : [];
        }),
    };
}
