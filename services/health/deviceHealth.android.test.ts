// The replies follow the library's React*Record.kt and HealthConnectUtils.kt.
import { Linking } from "react-native";
import * as connect from "react-native-health-connect";
import { deviceHealth } from "./deviceHealth.android";

jest.mock("react-native", () => ({
    Linking: { openURL: jest.fn() },
    NativeModules: {},
    Platform: { select: () => ({}) },
}));
jest.mock("react-native-health-connect", () => ({
    ...jest.requireActual("react-native-health-connect"),
    getSdkStatus: jest.fn(),
    initialize: jest.fn(),
    requestPermission: jest.fn(),
    getGrantedPermissions: jest.fn(),
    aggregateGroupByPeriod: jest.fn(),
    readRecords: jest.fn(),
    openHealthConnectSettings: jest.fn(),
}));

const RANGE = { from: "2027-01-11", to: "2027-01-13" };
const at = time => new Date(`2027-01-${time}`).toISOString();
const span = (start, end) => ({ startTime: at(start), endTime: at(end) });
const toRead = (...types) =>
    types.map(recordType => ({ accessType: "read", recordType }));
const buckets = (field, values) =>
    values.map((value, offset) => ({
        startTime: `2027-01-${11 + offset}T00:00`,
        endTime: `2027-01-${12 + offset}T00:00`,
        result: { [field]: value, dataOrigins: [] },
    }));

beforeEach(() => {
    jest.resetAllMocks();
    connect.getSdkStatus.mockResolvedValue(3);
    connect.initialize.mockResolvedValue(true);
});

test.each([
    [[], true],
    [["Steps"], false],
])("with %j still granted, withdrawn is %s", async (granted, isWithdrawn) => {
    connect.getGrantedPermissions.mockResolvedValue(toRead(...granted));
    expect(await deviceHealth.isAccessWithdrawn()).toBe(isWithdrawn);
});

test.each([
    [[], "denied"],
    [["SleepSession"], "granted"],
])("asks to read three types, and %j means %s", async (granted, answer) => {
    connect.requestPermission.mockResolvedValue(toRead(...granted));
    expect(await deviceHealth.requestAccess()).toBe(answer);
    expect(connect.requestPermission).toHaveBeenCalledWith(
        toRead("Steps", "SleepSession", "RestingHeartRate")
    );
});

test.each([
    [1, "unavailable"],
    [2, "needsInstall"],
])("status %i means %s", async (status, answer) => {
    connect.getSdkStatus.mockResolvedValue(status);
    expect(await deviceHealth.requestAccess()).toBe(answer);
    expect(connect.initialize).not.toHaveBeenCalled();
});

test("the zeros that stand for no data stay blank", async () => {
    connect.getGrantedPermissions.mockResolvedValue(
        toRead("Steps", "RestingHeartRate")
    );
    connect.aggregateGroupByPeriod.mockImplementation(async ({ recordType }) =>
        recordType === "Steps"
            ? buckets("COUNT_TOTAL", [9100, 0, 0])
            : buckets("BPM_AVG", [0, 0, 61])
    );
    expect(await deviceHealth.read(RANGE)).toEqual([
        {
            localDate: "2027-01-11",
            steps: 9100,
            sleepMinutes: null,
            restingHr: null,
        },
        {
            localDate: "2027-01-13",
            steps: null,
            sleepMinutes: null,
            restingHr: 61,
        },
    ]);
    expect(connect.aggregateGroupByPeriod).toHaveBeenCalledWith({
        recordType: "Steps",
        timeRangeFilter: {
            operator: "between",
            ...span("11T00:00", "14T00:00"),
        },
        timeRangeSlicer: { period: "DAYS", length: 1 },
    });
    expect(connect.initialize).toHaveBeenCalled();
    expect(connect.readRecords).not.toHaveBeenCalled();
});

describe("a day that does not start at midnight", () => {
    function readDayFrom(startTime) {
        connect.getGrantedPermissions.mockResolvedValue(toRead("Steps"));
        connect.aggregateGroupByPeriod.mockResolvedValue([
            { startTime, result: { COUNT_TOTAL: 9100 } },
        ]);
        return deviceHealth.read(RANGE);
    }

    test.each(["11T23:00", "11T19:00", "12T09:00"])(
        "fails the read when another zone cut it at %s",
        async time => {
            await expect(readDayFrom(`2027-01-${time}`)).rejects.toThrow(
                "time zone"
            );
        }
    );

    test("counts when the clocks skipped midnight", async () => {
        expect(await readDayFrom("2027-01-12T01:00")).toMatchObject([
            { localDate: "2027-01-12", steps: 9100 },
        ]);
    });
});

test("reads every page of sleep, by its stages where it has any", async () => {
    const staged = {
        ...span("10T23:00", "11T07:00"),
        stages: [
            { ...span("10T23:00", "10T23:30"), stage: 7 },
            { ...span("10T23:30", "11T03:00"), stage: 4 },
            { ...span("11T03:00", "11T03:30"), stage: 1 },
            { ...span("11T03:30", "11T07:00"), stage: 6 },
        ],
    };
    const bare = { ...span("11T23:00", "12T06:00"), stages: [] };
    const unknown = {
        ...span("12T00:00", "12T07:00"),
        stages: [{ ...span("12T00:00", "12T01:00"), stage: 0 }],
    };
    connect.getGrantedPermissions.mockResolvedValue(toRead("SleepSession"));
    connect.readRecords.mockImplementation(async (_type, { pageToken }) =>
        pageToken === "next"
            ? { records: [unknown], pageToken: null }
            : { records: [staged, bare], pageToken: "next" }
    );
    expect(await deviceHealth.read(RANGE)).toMatchObject([
        { localDate: "2027-01-11", sleepMinutes: 420, steps: null },
        { localDate: "2027-01-12", sleepMinutes: 480, steps: null },
    ]);
    expect(connect.aggregateGroupByPeriod).not.toHaveBeenCalled();
});

test("opens Health Connect's settings, or its store page when it is missing", async () => {
    await deviceHealth.openSettings();
    connect.getSdkStatus.mockResolvedValue(2);
    await deviceHealth.openSettings();
    expect(connect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
    expect(Linking.openURL.mock.calls).toEqual([
        ["market://details?id=com.google.android.apps.healthdata"],
    ]);
});
