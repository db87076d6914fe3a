import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import { listDayMoods } from "@/database/repositories/moodEntries";
import { readSettings, updateSettings } from "@/database/repositories/settings";
import { lastDays, toLocalDate } from "@/domain/dates/localDate";
import {
    planReminders,
    type ReminderChoice,
    reminderChoiceIn,
    withReminderChange,
} from "@/domain/reminder/reminder";

type ReminderContext = Context<"clock" | "reminders">;

async function readPlan(tx: Queries, now: Date) {
    const today = await listDayMoods(tx, lastDays(1, toLocalDate(now)));
    const choice = reminderChoiceIn(await readSettings(tx));
    return planReminders(choice, { now, hasCheckedIn: today.length > 0 });
}

/** Makes the phone's reminders agree with the settings and today's check-ins. */
export async function rescheduleReminders({
    db,
    clock,
    reminders,
}: ReminderContext): Promise<void> {
    await reminders.schedule(
        await db.transaction(tx => readPlan(tx, clock.now()))
    );
}

/**
 * Stores the change only if the phone takes the new reminders. False if it
 * turns the reminder on and notifications are not allowed.
 */
export async function changeReminder(
    { db, clock, reminders }: ReminderContext,
    change: Partial<ReminderChoice>
): Promise<boolean> {
    if (change.isOn && !(await reminders.askPermission())) return false;
    await db.transaction(async tx => {
        await updateSettings(
            tx,
            withReminderChange(await readSettings(tx), change)
        );
        await reminders.schedule(await readPlan(tx, clock.now()));
    });
    return true;
}
