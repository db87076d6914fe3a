import { isWeekend } from "@/domain/dates/localDate";
import { type Centred, centre } from "@/domain/statistics/centre";
import { correlation } from "@/domain/statistics/correlation";
import type { Calendar } from "@/domain/statistics/regression";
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
    const onTaggedDays = (series: Series) =>
        series.map((value, row) => (hasAnyTag[row] ? value : UNKNOWN));

    return {
        calendar:
            days.length < RULES.eachWeekdayFrom
                ? { days, kinds: weekend, kindCount: 2 }
                : { days, kinds: days.map(placeInWeek), kindCount: 7 },
        weekend,
        weekendLift: correlation(weekend, mood),
        mood,
        centredMood: centreNearby(mood).values,
        moodOnTaggedDays: hasAnyTag.includes(false)
            ? centreNearby(onTaggedDays(mood)).values
            : null,
        centre: centreNearby,
        onTaggedDays,
    };
}

/** From 0 to 6, for days before 1970 too. */
const placeInWeek = (day: number) => ((day % 7) + 7) % 7;
