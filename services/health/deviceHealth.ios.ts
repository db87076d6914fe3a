import {
    CategoryValueSleepAnalysis,
    isHealthDataAvailable,
    queryCategorySamples,
    queryStatisticsCollectionForQuantity,
    requestAuthorization,
} from "@kingstinct/react-native-healthkit";
import { Linking } from "react-native";
import { type DateRange, toLocalDate } from "@/domain/dates/localDate";
import {
    type DailyValues,
    midnightsAround,
    toHealthDays,
} from "@/domain/health/healthDays";
import { noonsAround, sleepMinutesByDay } from "@/domain/health/sleep";
import type { HealthSource } from "./health";

const STEPS = {
    type: "HKQuantityTypeIdentifierStepCount",
    statistic: "cumulativeSum",
    unit: "count",
    field: "sumQuantity",
} as const;
const RESTING_HEART_RATE = {
    type: "HKQuantityTypeIdentifierRestingHeartRate",
    statistic: "discreteAverage",
    unit: "count/min",
    field: "averageQuantity",
} as const;
const SLEEP = "HKCategoryTypeIdentifierSleepAnalysis";

const ASLEEP = new Set([
    CategoryValueSleepAnalysis.asleepUnspecified,
    CategoryValueSleepAnalysis.asleepCore,
    CategoryValueSleepAnalysis.asleepDeep,
    CategoryValueSleepAnalysis.asleepREM,
]);

const askToRead = () =>
    requestAuthorization({
        toRead: [STEPS.type, SLEEP, RESTING_HEART_RATE.type],
    });

/** HealthKit's statistics merge phone and watch; adding samples would count both. */
async function readStatistic(
    { type, statistic, unit, field }: typeof STEPS | typeof RESTING_HEART_RATE,
    range: DateRange
): Promise<DailyValues> {
    const { start, end } = midnightsAround(range);
    const buckets = await queryStatisticsCollectionForQuantity(
        type,
        [statistic],
        start,
        { day: 1 },
        { unit, filter: { date: { startDate: start, endDate: end } } }
    );
    const values: DailyValues = new Map();
    for (const { startDate, [field]: value } of buckets)
        if (startDate && value)
            values.set(toLocalDate(startDate), value.quantity);
    return values;
}

async function readSleep(range: DateRange): Promise<DailyValues> {
    const { start, end } = noonsAround(range);
    const samples = await queryCategorySamples(SLEEP, {
        // Zero means all of them.
        limit: 0,
        filter: { date: { startDate: start, endDate: end } },
    });
    return sleepMinutesByDay(
        samples
            .filter(sample => ASLEEP.has(sample.value))
            .map(sample => ({ start: sample.startDate, end: sample.endDate }))
    );
}

export const deviceHealth: HealthSource = {
    name: "Apple Health",
    historyDays: 730,
    async requestAccess() {
        if (!isHealthDataAvailable()) return "unavailable";
        await askToRead();
        return "undisclosed";
    },
    // `authorizationStatusFor` tells only whether an app may write.
    isAccessWithdrawn: async () => false,
    async read(range) {
        // Querying HealthKit before asking for access can crash. Asking again shows
        // the user nothing.
        await askToRead();
        const [steps, sleepMinutes, restingHr] = await Promise.all([
            readStatistic(STEPS, range),
            readSleep(range),
            readStatistic(RESTING_HEART_RATE, range),
        ]);
        return toHealthDays(range, { steps, sleepMinutes, restingHr });
    },
    openSettings: () => Linking.openSettings(),
};
