import { formatDate } from "@/domain/dates/format";
import {
    addMonths,
    type DateRange,
    isWithin,
    type LocalDate,
} from "@/domain/dates/localDate";
import type { Card } from "./card";

const WRITTEN_DAY = /\b(\d\d?) ([A-Z][a-z]{2}) (\d{4})\b/g;

/** A day as a card's title gives it. It stays true however old the message gets. */
export const dayOnCard = (date: LocalDate) => formatDate(date, "medium");

function readDay([, day = "", month, year]: RegExpMatchArray) {
    const first = `${year}-01-${day.padStart(2, "0")}`;
    return Array.from({ length: 12 }, (_, at) => addMonths(first, at)).find(
        date => formatDate(date, "monthShort") === month
    );
}

/** False for a card with no date, such as a pattern, which is about all time. */
export function isCardWithin({ title }: Card, range: DateRange): boolean {
    const days = [...title.matchAll(WRITTEN_DAY)].map(readDay);
    return days.length > 0 && days.every(day => day && isWithin(day, range));
}
