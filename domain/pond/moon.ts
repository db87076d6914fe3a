import { MS_PER_DAY } from "@/domain/dates/localDate";

const J2000 = Date.UTC(2000, 0, 1, 12);
const sine = (degrees: number) => Math.sin((degrees * Math.PI) / 180);

/**
 * From 0 at new moon, through 0.5 at full, towards 1. It is the moon's mean
 * angle from the sun with the largest terms of both orbits, from Meeus's
 * Astronomical Algorithms, chapter 48.
 */
export function moonPhase(instant: Date): number {
    const days = (instant.getTime() - J2000) / MS_PER_DAY;
    const mean = 297.8502 + 12.19074912 * days;
    const sunAnomaly = 357.5291 + 0.98560028 * days;
    const moonAnomaly = 134.9634 + 13.06499295 * days;
    const angle =
        mean +
        6.289 * sine(moonAnomaly) -
        2.1 * sine(sunAnomaly) +
        1.274 * sine(2 * mean - moonAnomaly) +
        0.658 * sine(2 * mean);
    return (((angle / 360) % 1) + 1) % 1;
}

/** How much of the disc is lit, from 0 to 1. */
export const litShare = (phase: number) =>
    (1 - Math.cos(2 * Math.PI * phase)) / 2;

export function describeMoon(phase: number): string {
    const lit = litShare(phase);
    if (lit < 0.02) return "new";
    if (lit > 0.98) return "full";
    return phase < 0.5 ? "waxing" : "waning";
}

/** Regions where most people live south of the equator. */
const SOUTHERN_REGIONS =
    "AO AQ AR AS AU BI BO BR BW CC CD CG CK CL CX EC FJ FK ID KE KM LS MG MU MW MZ NA NC NF NR NU NZ PE PF PG PN PY RE RW SB SC SH SZ TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW";

/** There the moon waxes from the left. */
export const isSouthern = (region: string | null) =>
    region !== null && SOUTHERN_REGIONS.split(" ").includes(region);
