import { isWeekend } from "@/domain/dates/localDate";
import { type Centred, centre } from "@/domain/statistics/centre";
import { correlation } from "@/domain/statistics/correlation";
import type { Series } from "@/domain/statistics/series";
import { type DailyTable, type Factor, valuesOf } from "./dailyTable";
import { RULES } from "./rules";

/** The days on which links are tested, with what every test shares. */
export type RecentDays = {
    days: Series;
    mood: Series;
    /** 1 on Saturday and Sunday. */
    weekend: Series;
    hasAnyTag: boolean[];
    centredMood: Series;
    centredWeekend: Series;
    /** Pearson's r between mood and weekends. */
    weekendLift: number;
    valuesOf(factor: Factor): Series;
    /** Compares each day with those around it, which takes out the seasons. */
    centre(series: Series): Centred;
};

export function recentDaysOf(table: DailyTable): RecentDays {
    const end = table.days.length;
    const start = Math.max(0, end - RULES.recentDays);
    const days = table.days.slice(start);
    const mood = table.mood.slice(start);
    const weekend = days.map(day => Number(isWeekend(day)));
    const centreNearby = (series: Series) =>
        centre(series, days, RULES.nearbyDays);

    return {
        days,
        mood,
        weekend,
        hasAnyTag: table.hasAnyTag.slice(start),
        centredMood: centreNearby(mood).values,
        centredWeekend: centreNearby(weekend).values,
        weekendLift: correlation(weekend, mood),
        valuesOf: factor => valuesOf(factor, start, end),
        centre: centreNearby,
    };
}
