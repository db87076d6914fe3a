import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { partsOfTime } from "@/domain/dates/localDate";
import type { PlannedReminder } from "@/domain/reminder/reminder";
import { createQueue } from "@/domain/work/queue";
import type { Reminders } from "./reminders";

/** Android's channel, and the start of every reminder's identifier. */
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

/** Marks the postponed reminders after the first, which takes the weekly one's identifier. */
const LATER = "-later-";
const isLater = (identifier: string) => identifier.includes(LATER);

function identifierOf({ weekday, time, postponed }: PlannedReminder) {
    const id = `${REMINDER_ID}-${weekday}-${time.replace(":", "")}`;
    return postponed && postponed.weeks > 1 ? id + LATER + postponed.weeks : id;
}

function scheduleOne(reminder: PlannedReminder) {
    const { weekday, time, postponed } = reminder;
    const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
    const channelId = REMINDER_ID;
    return Notifications.scheduleNotificationAsync({
        identifier: identifierOf(reminder),
        // Anyone can read a lock screen, so it names no mood.
        content: {
            title: "Moonpond",
            body: "The pond is quiet. Got a minute?",
        },
        // The library counts Sunday as 1.
        trigger: postponed
            ? { type: DATE, channelId, date: postponed.to }
            : {
                  type: WEEKLY,
                  channelId,
                  weekday: weekday + 1,
                  ...partsOfTime(time),
              },
    });
}

const cancel = (identifiers: string[]) =>
    Promise.all(
        identifiers.map(id =>
            Notifications.cancelScheduledNotificationAsync(id)
        )
    );

/**
 * The coming week's go in before the old ones are cancelled, so a failure never
 * leaves the user without a reminder. Those of later weeks make room for that,
 * because iOS drops whatever is past its 64.
 */
async function replaceScheduled(plan: readonly PlannedReminder[]) {
    if (plan.length > 0) await ensureChannel();
    const planned = plan.map(identifierOf);
    const outdated = (await Notifications.getAllScheduledNotificationsAsync())
        .map(({ identifier }) => identifier)
        .filter(id => id.startsWith(REMINDER_ID) && !planned.includes(id));
    const later = plan.filter(each => isLater(identifierOf(each)));
    const sooner = plan.filter(each => !later.includes(each));

    await cancel(outdated.filter(isLater));
    await Promise.all(sooner.map(scheduleOne));
    await cancel(outdated.filter(id => !isLater(id)));
    await Promise.all(later.map(scheduleOne));
    if (plan.length === 0) await Notifications.dismissAllNotificationsAsync();
}

const inTurn = createQueue();

export const deviceReminders: Reminders = {
    isAllowed: async () => canShow(await Notifications.getPermissionsAsync()),

    async askPermission() {
        await ensureChannel();
        // Left to its default, iOS would also be asked for a badge.
        const ios = { allowAlert: true, allowSound: true };
        return canShow(await Notifications.requestPermissionsAsync({ ios }));
    },

    // Since Android 12 an exact alarm needs a special permission, which the app does not ask for.
    isPunctual: () => Platform.OS !== "android",

    schedule: plan => inTurn(() => replaceScheduled(plan)),

    onOpened(listener) {
        const report = (
            response: Notifications.NotificationResponse | null
        ) => {
            if (
                !response?.notification.request.identifier.startsWith(
                    REMINDER_ID
                )
            )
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
