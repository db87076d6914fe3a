import { formatSpan } from "@/domain/dates/format";
import {
    type DateRange,
    dayCountOf,
    type LocalDate,
} from "@/domain/dates/localDate";
import { describeShare } from "@/domain/insights/share";
import { keepWhole } from "@/domain/text/spacing";

const RECENT_TITLES = new Map([
    [14, "My last two weeks"],
    [28, "My last four weeks"],
]);

export function headingOf(
    range: DateRange,
    loggedDays: number,
    today: LocalDate
) {
    const all = dayCountOf(range);
    const logged = describeShare({ some: loggedDays, all });
    return {
        range,
        title:
            (range.to === today && RECENT_TITLES.get(all)) || "How I've been",
        subtitle: `${formatSpan(range)} · checked in on ${keepWhole(logged)}`,
    };
}
