import { moodShown } from "./moodScale";

/** Whether a day with this average mood shows the face of Good or Great. */
export function isGoodDay(average: number): boolean {
    const face = moodShown(average);
    return face === "good" || face === "great";
}

/** A share as the nearest "7 in 10". Only none is 0, and only all is 10. */
export function inTen(some: number, all: number): number {
    const tenths = Math.round((10 * some) / all);
    if (tenths === 0 && some > 0) return 1;
    return tenths === 10 && some < all ? 9 : tenths;
}

export const TEN = 10;

/** Of a group of `days`, `count` in `outOf` were of some kind. Under ten days, `outOf` is all of them. */
export type Tally = { days: number; count: number; outOf: number };

/** `share` of the days, from 0 to 1, were of the kind. */
export function tallyOfDays(days: number, share: number): Tally {
    return days < TEN
        ? { days, count: Math.round(share * days), outOf: days }
        : { days, count: inTen(share, 1), outOf: TEN };
}
