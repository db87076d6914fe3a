import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { partsOfTime } from "@/domain/dates/localDate";
import type { Reminders } from "./reminders";

const REMINDER_ID = "daily-check-in";

// Without a handler, a reminder that falls due while the app is open is
// dropped. It stays silent then, since someone may be breathing or writing.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
    }),
});

/** Android 13 shows no permission prompt until a channel exists. */
async function ensureChannel() {
    if (Platform.OS !== "android") return;
    await Notifications.setNotificationChannelAsync(REMINDER_ID, {
        name: "Daily reminder",
        importance: Notifications.AndroidImportance.DEFAULT,
    });
}

/** On Android the channel can be turned off while the permission stays granted. */
async function canShow({ granted }: { granted: boolean }) {
    if (!granted || Platform.OS !== "android") return granted;
    const channel =
        await Notifications.getNotificationChannelAsync(REMINDER_ID);
    return (
        !channel || channel.importance !== Notifications.AndroidImportance.NONE
    );
}

export const deviceReminders: Reminders = {
    isAllowed: async () => canShow(await Notifications.getPermissionsAsync()),

    async askPermission() {
        await ensureChannel();
        // Left to its default, iOS would also be asked for a badge.
        const ios = { allowAlert: true, allowSound: true };
        return canShow(await Notifications.requestPermissionsAsync({ ios }));
    },

    async schedule(time) {
        await ensureChannel();
        await Notifications.scheduleNotificationAsync({
            identifier: REMINDER_ID,
            // Anyone can read a lock screen, so it names no mood.
            content: {
                title: "Moonpond",
                body: "The pond is quiet. Got a minute?",
            },
            trigger: {
                type: Notifications.SchedulableTriggerInputTypes.DAILY,
                channelId: REMINDER_ID,
                ...partsOfTime(time),
            },
        });
    },

    async cancel() {
        await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
        await Notifications.dismissAllNotificationsAsync();
    },

    onOpened(listener) {
        const report = (
            response: Notifications.NotificationResponse | null
        ) => {
            if (response?.notification.request.identifier !== REMINDER_ID)
                return;
            Notifications.clearLastNotificationResponse();
            listener();
        };
        report(Notifications.getLastNotificationResponse());
        const subscription =
            Notifications.addNotificationResponseReceivedListener(report);
        return () => subscription.remove();
    },
};
