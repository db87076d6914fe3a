// expo-notifications' own JavaScript runs here. Only its native scheduler is
// played, as its Kotlin and Swift sources describe: a request replaces the one
// with its identifier, and weekday 1 is Sunday.
import * as Notifications from "expo-notifications";
import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { Platform } from "react-native";
import {
    changeReminder,
    rescheduleReminders,
} from "@/actions/reminder/changeReminder";
import { deleteCheckIn, putCheckIn } from "@/database/repositories/moodEntries";
import { readSettings } from "@/database/repositories/settings";
import {
    clockTimeOf,
    eachDay,
    toClockTime,
    toInstant,
    toLocalDate,
} from "@/domain/dates/localDate";
import { deviceReminders } from "@/services/reminder/deviceReminders";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";

const mockScheduled = new Map();
let mockLastTap = null;

jest.mock("expo-notifications", () => ({
    ...jest.requireActual("expo-notifications/build/Notifications.types"),
    ...jest.requireActual(
        "expo-notifications/build/NotificationChannelManager.types"
    ),
    ...jest.requireActual("expo-notifications/build/scheduleNotificationAsync"),
    ...jest.requireActual(
        "expo-notifications/build/getAllScheduledNotificationsAsync"
    ),
    ...jest.requireActual(
        "expo-notifications/build/cancelScheduledNotificationAsync"
    ),
    requestPermissionsAsync: async () => ({ granted: true }),
    getNotificationChannelAsync: async () => null,
    setNotificationChannelAsync: async () => null,
    dismissAllNotificationsAsync: async () => {},
    setNotificationHandler() {},
    getLastNotificationResponse: () => mockLastTap,
    clearLastNotificationResponse: () => (mockLastTap = null),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
jest.mock("expo-notifications/build/NotificationScheduler", () => ({
    scheduleNotificationAsync: async (identifier, content, trigger) =>
        void mockScheduled.set(identifier, { identifier, content, trigger }),
    getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
    cancelScheduledNotificationAsync: async id => void mockScheduled.delete(id),
}));

const TODAY = "2027-01-21";
const NEXT_SEVEN_DAYS = eachDay({ from: "2027-01-22", to: "2027-01-28" });
const THREE_TIMES = ["09:00", "14:00", "20:00"];

/** The times at which the phone would ring on a day, if the app stayed closed. */
function ringsOn(date) {
    const times = [...mockScheduled.values()].flatMap(({ trigger }) => {
        if (trigger.type === "date") {
            const instant = new Date(trigger.timestamp);
            return toLocalDate(instant) === date ? toClockTime(instant) : [];
        }
        const isDue =
            trigger.type === "daily" ||
            trigger.weekday === toInstant(date).getDay() + 1;
        return isDue ? clockTimeOf(trigger.hour, trigger.minute) : [];
    });
    return times.sort();
}

const phoneAtNoon = async file => ({
    ...(await testContext(`${TODAY}T12:00`, file)),
    reminders: deviceReminders,
});

async function checkIn(phone, date = TODAY) {
    await putCheckIn(phone.db, aCheckIn(date, { id: date }));
    await rescheduleReminders(phone);
}

beforeEach(() => mockScheduled.clear());

test("a single reminder skips a day with a check-in, and no other", async () => {
    const phone = await phoneAtNoon();
    await changeReminder(phone, { isOn: true });
    await checkIn(phone, "2027-01-20");
    expect(ringsOn(TODAY)).toEqual(["20:00"]);

    await checkIn(phone);
    expect(ringsOn(TODAY)).toEqual([]);
    for (const date of NEXT_SEVEN_DAYS)
        expect(ringsOn(date)).toEqual(["20:00"]);
    expect(ringsOn("2027-06-04")).toEqual(["20:00"]);

    await deleteCheckIn(phone.db, TODAY);
    await rescheduleReminders(phone);
    expect(ringsOn(TODAY)).toEqual(["20:00"]);
});

test("a skipped weekday repeats again from the next day's opening", async () => {
    const phone = await phoneAtNoon();
    await changeReminder(phone, { isOn: true });
    await checkIn(phone);
    phone.clock.set("2027-01-22T08:00");
    await rescheduleReminders(phone);
    expect(ringsOn("2027-02-04")).toEqual(["20:00"]);
});

test("a skipped weekday rings for 15 weeks with the app closed, within iOS's 64", async () => {
    const phone = await phoneAtNoon();
    const set = jest.spyOn(mockScheduled, "set");
    let most = 0;
    set.mockImplementation((...entry) => {
        Map.prototype.set.apply(mockScheduled, entry);
        most = Math.max(most, mockScheduled.size);
    });
    const times = ["15:00", "18:00", "21:00"];
    await checkIn(phone);
    await changeReminder(phone, {
        isOn: true,
        onlyWithoutCheckIn: true,
        times: ["14:00", "17:00", "20:00"],
    });
    await changeReminder(phone, { times });
    phone.clock.set("2027-01-22T08:00");
    await checkIn(phone, "2027-01-22");
    set.mockRestore();

    expect(ringsOn("2027-01-22")).toEqual([]);
    for (const date of eachDay({ from: "2027-01-23", to: "2027-05-13" }))
        expect(ringsOn(date)).toEqual(times);
    expect(most).toBe(63);
});

test("several reminders all come after a check-in, unless the user says otherwise", async () => {
    const phone = await phoneAtNoon();
    await changeReminder(phone, {
        isOn: true,
        times: ["20:00", "09:00", "14:00"],
    });
    await checkIn(phone);
    expect(ringsOn(TODAY)).toEqual(THREE_TIMES);
    expect((await readSettings(phone.db)).reminderTime).toBe("09:00");

    await changeReminder(phone, { onlyWithoutCheckIn: true });
    expect(ringsOn(TODAY).filter(time => time > "12:00")).toEqual([]);
    for (const date of NEXT_SEVEN_DAYS)
        expect(ringsOn(date)).toEqual(THREE_TIMES);
});

test("switched off and on, it keeps its times", async () => {
    const phone = await phoneAtNoon();
    await changeReminder(phone, { isOn: true, times: ["07:15", "21:30"] });
    await Promise.all([
        rescheduleReminders(phone),
        changeReminder(phone, { isOn: false }),
    ]);
    expect(mockScheduled.size).toBe(0);
    expect((await readSettings(phone.db)).reminderTime).toBeNull();

    await changeReminder(phone, { isOn: true });
    expect(ringsOn(TODAY)).toEqual(["07:15", "21:30"]);
});

test.each([
    [["20:00", "20:00"], "already have a reminder"],
    [[...THREE_TIMES, "22:00"], "up to three"],
])("the times %j are refused, and nothing changes", async (times, message) => {
    const phone = await phoneAtNoon();
    await changeReminder(phone, { isOn: true });
    await expect(changeReminder(phone, { times })).rejects.toThrow(message);
    expect(ringsOn(TODAY)).toEqual(["20:00"]);
});

test("release 1.0's reminder carries over, on its channel and without doubling", async () => {
    const folder = mkdtempSync(path.join(tmpdir(), "moonpond-"));
    const file = path.join(folder, "records.db");
    copyFileSync(path.join(__dirname, "../fixtures/format-1/journal.db"), file);
    const channelId = "daily-check-in";
    await Notifications.scheduleNotificationAsync({
        identifier: "daily-check-in",
        content: {},
        trigger: { type: "daily", channelId, hour: 21, minute: 30 },
    });
    const [old] = mockScheduled.values();
    const phone = await phoneAtNoon(file);
    await rescheduleReminders(phone);
    await phone.db.close();
    rmSync(folder, { recursive: true });

    for (const date of NEXT_SEVEN_DAYS)
        expect(ringsOn(date)).toEqual(["21:30"]);
    const onOpened = jest.fn();
    for (const request of [old, ...mockScheduled.values()]) {
        expect(request.trigger).toMatchObject({ channelId });
        mockLastTap = { notification: { request } };
        deviceReminders.onOpened(onOpened);
    }
    expect(onOpened).toHaveBeenCalledTimes(1 + mockScheduled.size);
});

test("only an iPhone promises the exact minute", () => {
    expect(deviceReminders.isPunctual()).toBe(Platform.OS === "ios");
});
