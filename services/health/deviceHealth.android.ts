import { Linking } from "react-native";
import {
    aggregateGroupByPeriod,
    type AggregateResult,
    getGrantedPermissions,
    getSdkStatus,
    initialize,
    openHealthConnectSettings,
    readRecords,
    type RecordResult,
    requestPermission,
    SdkAvailabilityStatus,
    SleepStageType,
} from "react-native-health-connect";
import type { DateRange } from "@/domain/dates/localDate";
import {
    type DailyValues,
    midnightsAround,
    type TimeSpan,
    toHealthDays,
} from "@/domain/health/healthDays";
import { noonsAround, sleepMinutesByDay } from "@/domain/health/sleep";
import type { HealthSource } from "./health";

const RECORD_TYPES = ["Steps", "SleepSession", "RestingHeartRate"] as const;
const STORE_PAGE = "market://details?id=com.google.android.apps.healthdata";

const ASLEEP = new Set<number>([
    SleepStageType.SLEEPING,
    SleepStageType.LIGHT,
    SleepStageType.DEEP,
    SleepStageType.REM,
]);

function readableTypes(granted: { accessType: string; recordType: string }[]) {
    return RECORD_TYPES.filter(type =>
        granted.some(
            ({ accessType, recordType }) =>
                accessType === "read" && recordType === type
        )
    );
}

const between = ({ start, end }: TimeSpan) => ({
    operator: "between" as const,
    startTime: start.toISOString(),
    endTime: end.toISOString(),
});

/**
 * If the time zone changes during a read, the library cuts days in the new one,
 * so a bucket can straddle two dates. Where clocks go forward at midnight, a
 * day starts at 01:00.
 */
const isWholeDay = ({ startTime }: { startTime: string }) =>
    /T0[01]:00/.test(startTime);

async function readAggregate<Type extends "Steps" | "RestingHeartRate">(
    recordType: Type,
    range: DateRange,
    valueOf: (result: AggregateResult<Type>) => number
): Promise<DailyValues> {
    const buckets = await aggregateGroupByPeriod({
        recordType,
        timeRangeFilter: between(midnightsAround(range)),
        timeRangeSlicer: { period: "DAYS", length: 1 },
    });
    // This throws because a failed read is tried again, while an empty one would
    // count as done.
    if (!buckets.every(isWholeDay))
        throw new Error("The time zone has changed");
    // A day without data comes back as 0, and `startTime` is local, with no zone.
    return new Map(
        buckets
            .filter(({ result }) => valueOf(result) > 0)
            .map(({ startTime, result }) => [
                startTime.slice(0, 10),
                valueOf(result),
            ])
    );
}

/** If a session has no known sleep stages, all of it counts as sleep. */
function timeAsleep(session: RecordResult<"SleepSession">): TimeSpan[] {
    const stages = session.stages ?? [];
    const pieces = stages.every(({ stage }) => stage === SleepStageType.UNKNOWN)
        ? [session]
        : stages.filter(({ stage }) => ASLEEP.has(stage));
    return pieces.map(({ startTime, endTime }) => ({
        start: new Date(startTime),
        end: new Date(endTime),
    }));
}

async function readSleep(range: DateRange): Promise<DailyValues> {
    const timeRangeFilter = between(noonsAround(range));
    const sessions: RecordResult<"SleepSession">[] = [];
    let pageToken: string | undefined;
    do {
        const page = await readRecords("SleepSession", {
            timeRangeFilter,
            pageToken,
        });
        sessions.push(...page.records);
        pageToken = page.pageToken;
    } while (pageToken);
    return sleepMinutesByDay(sessions.flatMap(timeAsleep));
}

export const deviceHealth: HealthSource = {
    name: "Health Connect",
    // Health Connect shares the 30 days before access was given, and a day's sleep
    // needs the night before it.
    historyDays: 29,
    async requestAccess() {
        const status = await getSdkStatus();
        if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE)
            return "unavailable";
        if (status !== SdkAvailabilityStatus.SDK_AVAILABLE)
            return "needsInstall";
        await initialize();
        const granted = await requestPermission(
            RECORD_TYPES.map(recordType => ({ accessType: "read", recordType }))
        );
        return readableTypes(granted).length > 0 ? "granted" : "denied";
    },
    async isAccessWithdrawn() {
        await initialize();
        return readableTypes(await getGrantedPermissions()).length === 0;
    },
    async read(range) {
        await initialize();
        // Reading a type that is not granted rejects, and grants can be withdrawn.
        const types = readableTypes(await getGrantedPermissions());
        const [steps, sleepMinutes, restingHr] = await Promise.all([
            types.includes("Steps")
                ? readAggregate("Steps", range, day => day.COUNT_TOTAL)
                : undefined,
            types.includes("SleepSession") ? readSleep(range) : undefined,
            types.includes("RestingHeartRate")
                ? readAggregate("RestingHeartRate", range, day => day.BPM_AVG)
                : undefined,
        ]);
        return toHealthDays(range, { steps, sleepMinutes, restingHr });
    },
    async openSettings() {
        if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE)
            openHealthConnectSettings();
        else await Linking.openURL(STORE_PAGE);
    },
};
