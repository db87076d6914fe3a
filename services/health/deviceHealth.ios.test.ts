// The replies follow the library's QuantityTypeModule.swift and CategoryTypeModule.swift.
import * as healthKit from "@kingstinct/react-native-healthkit";
import { deviceHealth } from "./deviceHealth.ios";

jest.mock("react-native", () => ({ Linking: {} }));
jest.mock("@kingstinct/react-native-healthkit", () => ({
    CategoryValueSleepAnalysis: {
        asleepUnspecified: 1,
        asleepCore: 3,
        asleepDeep: 4,
        asleepREM: 5,
    },
    isHealthDataAvailable: jest.fn(),
    requestAuthorization: jest.fn(),
    queryStatisticsCollectionForQuantity: jest.fn(),
    queryCategorySamples: jest.fn(),
}));

const RANGE = { from: "2027-01-11", to: "2027-01-13" };
const at = time => new Date(`2027-01-${time}`);
const bucket = (day, fields) => ({
    startDate: at(`${day}T00:00`),
    endDate: at(`${day + 1}T00:00`),
    sources: [],
    ...fields,
});

function holdSleep(...samples) {
    healthKit.queryCategorySamples.mockImplementation(
        async (_type, { filter: { date } }) =>
            samples
                .map(([value, start, end]) => ({
                    value,
                    startDate: at(start),
                    endDate: at(end),
                }))
                .filter(
                    sample =>
                        sample.endDate >= date.startDate &&
                        sample.startDate < date.endDate
                )
    );
}

beforeEach(() => {
    jest.resetAllMocks();
    healthKit.isHealthDataAvailable.mockReturnValue(true);
    healthKit.requestAuthorization.mockResolvedValue(true);
    healthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
    holdSleep();
});

test("asks to read three types and to write none", async () => {
    expect(await deviceHealth.requestAccess()).toBe("undisclosed");
    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
        toRead: [
            "HKQuantityTypeIdentifierStepCount",
            "HKCategoryTypeIdentifierSleepAnalysis",
            "HKQuantityTypeIdentifierRestingHeartRate",
        ],
    });
});

test("a device without Health is not asked", async () => {
    healthKit.isHealthDataAvailable.mockReturnValue(false);
    expect(await deviceHealth.requestAccess()).toBe("unavailable");
    expect(healthKit.requestAuthorization).not.toHaveBeenCalled();
});

test("never queries before asking", async () => {
    healthKit.requestAuthorization.mockRejectedValue(new Error("No"));
    await expect(deviceHealth.read(RANGE)).rejects.toThrow("No");
    expect(healthKit.queryCategorySamples).not.toHaveBeenCalled();
    expect(
        healthKit.queryStatisticsCollectionForQuantity
    ).not.toHaveBeenCalled();
});

test("a refusal reads as no days", async () => {
    expect(await deviceHealth.read(RANGE)).toEqual([]);
});

test("matches statistics by date, rounds them and leaves gaps blank", async () => {
    const query = healthKit.queryStatisticsCollectionForQuantity;
    query.mockImplementation(
        async (_type, [statistic], _from, _by, { unit }) =>
            statistic === "cumulativeSum"
                ? [
                      bucket(11, { sumQuantity: { unit, quantity: 8123.6 } }),
                      bucket(12, {}),
                      bucket(13, { sumQuantity: { unit, quantity: 40 } }),
                  ]
                : [bucket(13, { averageQuantity: { unit, quantity: 57.5 } })]
    );
    expect(await deviceHealth.read(RANGE)).toEqual([
        {
            localDate: "2027-01-11",
            steps: 8124,
            sleepMinutes: null,
            restingHr: null,
        },
        {
            localDate: "2027-01-13",
            steps: 40,
            sleepMinutes: null,
            restingHr: 58,
        },
    ]);
    expect(query).toHaveBeenCalledWith(
        "HKQuantityTypeIdentifierRestingHeartRate",
        ["discreteAverage"],
        at("11T00:00"),
        { day: 1 },
        {
            unit: "count/min",
            filter: {
                date: { startDate: at("11T00:00"), endDate: at("14T00:00") },
            },
        }
    );
});

test("counts time asleep once, by the morning it ends on", async () => {
    holdSleep(
        [0, "10T22:00", "11T08:00"],
        [3, "10T22:30", "10T23:30"],
        [4, "10T23:30", "11T02:00"],
        [2, "11T02:00", "11T02:30"],
        [5, "11T02:30", "11T06:30"],
        [1, "11T03:00", "11T07:00"],
        // In bed, with no word on sleep.
        [0, "11T23:00", "12T07:00"],
        // The start of a night that ends after the range.
        [3, "13T22:00", "13T23:50"],
        [4, "14T00:10", "14T06:00"]
    );
    expect(await deviceHealth.read(RANGE)).toEqual([
        {
            localDate: "2027-01-11",
            steps: null,
            sleepMinutes: 480,
            restingHr: null,
        },
    ]);
});
