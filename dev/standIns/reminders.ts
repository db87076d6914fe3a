import type { Reminders } from "@/services/reminder/reminders";
import { devSetting } from "./devSetting";

export const notificationsAllowed = devSetting("notificationsAllowed", true);
export const scheduledReminder = devSetting<string | null>(
    "scheduledReminder",
    null
);
export const reminderTapped = devSetting("reminderTapped", false);

export const standInReminders: Reminders = {
    isAllowed: async () => notificationsAllowed.get(),
    askPermission: async () => notificationsAllowed.get(),
    schedule: async time => scheduledReminder.set(time),
    cancel: async () => scheduledReminder.set(null),
    onOpened(listener) {
        function report() {
            if (!reminderTapped.get()) return;
            reminderTapped.set(false);
            listener();
        }
        report();
        return reminderTapped.subscribe(report);
    },
};
