import { getCalendars, getLocales } from "expo-localization";
import { MONDAY } from "@/domain/dates/localDate";

export interface Locale {
    /** The phone's region setting, such as "GB". */
    region(): string | null;
    /** 0 for Sunday to 6 for Saturday. */
    firstWeekday(): number;
    uses24Hours(): boolean;
}

export const deviceLocale: Locale = {
    region: () => getLocales()[0].regionCode,
    firstWeekday() {
        const { firstWeekday } = getCalendars()[0];
        return firstWeekday === null ? MONDAY : firstWeekday - 1;
    },
    uses24Hours: () => getCalendars()[0].uses24hourClock ?? true,
};
