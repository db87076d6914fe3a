import { useEffect, useEffectEvent } from "react";
import { useServices } from "@/hooks/contexts";
import { useOnAppState } from "@/hooks/phone/useForeground";
import { useSettings } from "@/hooks/records/useSettings";

/** Schedules the reminder again at each opening, so that it follows a change of time zone. */
export function useReminderUpkeep() {
    const { reminders } = useServices();
    const { reminderTime } = useSettings();

    function reschedule() {
        // If this fails, the reminder that is already scheduled stands.
        if (reminderTime) reminders.schedule(reminderTime).catch(() => {});
    }

    const onLaunch = useEffectEvent(reschedule);
    useEffect(() => onLaunch(), []);
    useOnAppState("active", reschedule);
}
