import type { Context } from "@/actions/context";
import { updateSettings } from "@/database/repositories/settings";
import type { ClockTime } from "@/domain/dates/localDate";

/** Sets the daily reminder, or with null turns it off. False if notifications are not allowed. */
export async function setReminder(
    { db, reminders }: Context<"reminders">,
    time: ClockTime | null
): Promise<boolean> {
    if (time !== null && !(await reminders.askPermission())) return false;
    await db.transaction(async tx => {
        await updateSettings(tx, { reminderTime: time });
        await (time === null ? reminders.cancel() : reminders.schedule(time));
    });
    return true;
}
