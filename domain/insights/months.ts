import { twelveMonthsTo } from "@/domain/dates/calendar";
import { formatDate } from "@/domain/dates/format";
import type { LocalDate } from "@/domain/dates/localDate";
import { groupBy } from "@/domain/lists/groupBy";
import {
    averagesOf,
    compareGroups,
    type DayGroup,
    endsOf,
    groupOf,
    type LoggedDay,
    withDays,
} from "./dayGroup";

/** A month with fewer days is drawn, but never singled out. */
export const MIN_DAYS_IN_MONTH = 8;

function twelveMonths(
    days: readonly LoggedDay[],
    last: LocalDate,
    keyOf: (date: LocalDate) => string
): DayGroup[] {
    const groups = groupBy(days, day => keyOf(day.localDate));
    return twelveMonthsTo(last).map(date => {
        const averages = averagesOf(groups.get(keyOf(date)));
        return groupOf(formatDate(date, "month"), averages);
    });
}

/** This month and the eleven before it, oldest first. */
export function latestMonths(days: readonly LoggedDay[], today: LocalDate) {
    return twelveMonths(days, today, date => date.slice(0, 7));
}

/** January to December, each with its days from every year. */
export function monthsOfEveryYear(days: readonly LoggedDay[]) {
    return twelveMonths(days, "2000-12-01", date => date.slice(5, 7));
}

export function describeMonths(months: readonly DayGroup[]): string {
    const counted = withDays(months, MIN_DAYS_IN_MONTH);
    if (counted.length < 2)
        return `Months are compared once two of them have ${MIN_DAYS_IN_MONTH} days with a check-in.`;
    const ends = endsOf(counted);
    return ends
        ? compareGroups(ends.highest, ends.lowest)
        : "Your months have been much alike.";
}
