// The replies follow the library's NotificationPermissionsModule.kt.
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { deviceReminders } from "./deviceReminders";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-notifications", () => ({
    AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5 },
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const { NONE, LOW, DEFAULT } = Notifications.AndroidImportance;

test.each([
    ["android", true, { importance: NONE }, false],
    ["android", true, { importance: LOW }, true],
    ["android", true, null, true],
    ["android", false, { importance: DEFAULT }, false],
    ["ios", true, null, true],
    ["ios", false, null, false],
])(
    "on %s, with permission %s and channel %j, allowed is %s",
    async (os, granted, channel, isAllowed) => {
        Platform.OS = os;
        Notifications.getPermissionsAsync.mockResolvedValue({ granted });
        Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
        Notifications.getNotificationChannelAsync.mockResolvedValue(channel);
        expect(await deviceReminders.isAllowed()).toBe(isAllowed);
        expect(await deviceReminders.askPermission()).toBe(isAllowed);
    }
);

test("a reminder that falls due while the app is open shows without a sound", async () => {
    const [[handler]] = Notifications.setNotificationHandler.mock.calls;
    expect(await handler.handleNotification()).toEqual({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
    });
});
