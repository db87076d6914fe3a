import { isWeekend, placeInWeek } from "@/domain/dates/localDate";
import { type Centred, centre } from "@/domain/statistics/centre";
import { correlation } from "@/domain/statistics/correlation";
import { type Calendar, lessKindOfDay } from "@/domain/statistics/regression";
import { type Series, UNKNOWN } from "@/domain/statistics/series";
import type { DailyTable } from "./dailyTable";
import { RULES } from "./rules";

/** What every test of one journal shares, worked out once. */
export type Backdrop = {
    calendar: Calendar;
    /** 1 on Saturday and Sunday. */
    weekend: Series;
    /** Pearson's r between mood and weekends. */
    weekendLift: number;
    mood: Series;
    centredMood: Series;
    /** The same, with the kind of day taken out too. */
    adjustedMood: Series;
    /** Centred among the days with any tag. Null if every day has one. */
    moodOnTaggedDays: Series | null;
    /** Compares each day with those around it, which takes out seasons and slow change. */
    centre(series: Series): Centred;
    onTaggedDays(series: Series): Series;
};

export function backdropOf({ days, mood, hasAnyTag }: DailyTable): Backdrop {
    const weekend = days.map(day => Number(isWeekend(day)));
    const centreNearby = (series: Series) =>
        centre(series, days, RULES.nearbyDays);
    const untaggedRows = [...days.keys()].filter(row => !hasAnyTag[row]);
    function onTaggedDays(series: Series): Series {
        const copy = series.slice();
        for (const row of untaggedRows) copy[row] = UNKNOWN;
        return copy;
    }
    const calendar: Calendar =
        days.length < RULES.eachWeekdayFrom
            ? { days, kinds: weekend, kindCount: 2 }
            : { days, kinds: days.map(placeInWeek), kindCount: 7 };
    const centred = centreNearby(mood);

    return {
        calendar,
        weekend,
        weekendLift: correlation(weekend, mood),
        mood,
        centredMood: centred.values,
        adjustedMood: Array.from(
            lessKindOfDay(centred.values, centred.rows, calendar)
        ),
        moodOnTaggedDays:
            untaggedRows.length > 0
                ? centreNearby(onTaggedDays(mood)).values
                : null,
        centre: centreNearby,
        onTaggedDays,
    };
}
