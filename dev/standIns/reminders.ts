import type { Reminders } from "@/services/reminder/reminders";
import { devSetting } from "./devSetting";

export const notificationsAllowed = devSetting("notificationsAllowed", true);
export const scheduledReminder = devSetting<string | null>(
    "scheduledReminder",
    null
);
export const reminderSkipsToday = devSetting("reminderSkipsToday", false);
export const reminderIsPunctual = devSetting("reminderIsPunctual", true);
export const reminderTapped = devSetting("reminderTapped", false);

export const standInReminders: Reminders = {
    isAllowed: async () => notificationsAllowed.get(),
    askPermission: async () => notificationsAllowed.get(),
    isPunctual: () => reminderIsPunctual.get(),
    async schedule(plan) {
        const times = new Set(plan.map(({ time }) => time));
        scheduledReminder.set([...times].join(", ") || null);
        reminderSkipsToday.set(plan.some(({ postponed }) => postponed));
    },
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
