import {
    addDays,
    type LocalDate,
    MS_PER_DAY,
    MS_PER_MINUTE,
    toLocalDate,
} from "@/domain/dates/localDate";
import { type CachedEntitlement, paidUntil } from "./entitlement";
import type { Feature } from "./feature";

const GRACE_DAYS = 3;
const EXPORT_DAYS_AFTER_LAPSE = 30;

/**
 * When the store says Pro and gives no expiry, that answer is trusted for this long
 * before grace begins.
 */
const FRESH_FOR_MS = 60 * MS_PER_MINUTE;

type Standing =
    | { status: "free" }
    | { status: "pro"; paidThrough: LocalDate | null }
    /** The paid time has run out, and the store has not been reached since. */
    | { status: "grace"; graceEndsOn: LocalDate }
    /** `isConfirmed` is false when grace ran out before the store could be reached. */
    | { status: "lapsed"; endedOn: LocalDate; isConfirmed: boolean };

export type Access = Standing & {
    can(feature: Feature): boolean;
    /** Set only while a lapsed subscriber can still export. */
    exportLastDay: LocalDate | null;
};

function standingOf(cached: CachedEntitlement | null, now: number): Standing {
    const until = paidUntil(cached);
    if (!cached || !until) return { status: "free" };

    const end = Date.parse(until);
    const endDay = toLocalDate(new Date(end));
    const graceEnd = end + GRACE_DAYS * MS_PER_DAY;

    if (!cached.isPro || now >= graceEnd)
        return {
            status: "lapsed",
            endedOn: endDay,
            isConfirmed: !cached.isPro,
        };
    if (now < (cached.expiresAt ? end : end + FRESH_FOR_MS))
        return { status: "pro", paidThrough: cached.expiresAt ? endDay : null };
    return { status: "grace", graceEndsOn: toLocalDate(new Date(graceEnd)) };
}

// Made once, so that two equal answers compare equal and redraw nothing.
const everything = () => true;
const onlyExport = (feature: Feature) => feature === "export";
const nothing = () => false;

/** Decides who may use what. Nothing else reads `isPro`. */
export function accessOf(cached: CachedEntitlement | null, now: Date): Access {
    const standing = standingOf(cached, now.getTime());
    const hasPro = standing.status === "pro" || standing.status === "grace";
    const lastDay =
        standing.status === "lapsed"
            ? addDays(standing.endedOn, EXPORT_DAYS_AFTER_LAPSE)
            : null;
    const exportLastDay =
        lastDay && toLocalDate(now) <= lastDay ? lastDay : null;

    return {
        ...standing,
        exportLastDay,
        can: hasPro ? everything : exportLastDay ? onlyExport : nothing,
    };
}

/** True when the paid time has run out and the store has yet to say what followed. */
export function awaitsStore(access: Access): boolean {
    return (
        access.status === "grace" ||
        (access.status === "lapsed" && !access.isConfirmed)
    );
}
