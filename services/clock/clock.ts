import { getCalendars } from "expo-localization";
import { followTimeZone } from "@/domain/dates/timeZone";

/** The only source of the current time. */
export interface Clock {
    now(): Date;
}

export const systemClock: Clock = {
    now() {
        followTimeZone(getCalendars()[0].timeZone);
        return new Date();
    },
};
