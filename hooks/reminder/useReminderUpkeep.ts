import { useCallback, useEffect } from "react";
import { rescheduleReminders } from "@/actions/reminder/changeReminder";
import { touchesAny } from "@/database/changes";
import { moodEntries } from "@/database/schema/records";
import { useActionContext, useToday } from "@/hooks/contexts";
import { useOnAppState } from "@/hooks/phone/useForeground";

/**
 * Plans the reminders again whenever a check-in is saved or deleted, as the day
 * turns, and at each opening, which also follows a change of time zone.
 */
export function useReminderUpkeep() {
    const context = useActionContext();
    const today = useToday();
    // If this fails, the old schedule stays until the next try.
    const reschedule = useCallback(
        () => void rescheduleReminders(context).catch(() => {}),
        [context]
    );

    useOnAppState("active", reschedule);
    useEffect(() => {
        reschedule();
        return context.db.onChange(written => {
            if (touchesAny(written, [moodEntries])) reschedule();
        });
    }, [context, reschedule, today]);
}
