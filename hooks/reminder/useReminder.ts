import { useState } from "react";
import { setReminder } from "@/actions/reminder/setReminder";
import type { ClockTime } from "@/domain/dates/localDate";
import { useAction } from "@/hooks/actions/useAction";
import { useServices } from "@/hooks/contexts";
import { useSystemSetting } from "@/hooks/phone/useSystemSetting";
import { useSettings } from "@/hooks/records/useSettings";

export const SUGGESTED_REMINDER: ClockTime = "20:00";

export function useReminder({ onSet }: { onSet?: () => void } = {}) {
    const { reminders } = useServices();
    const { reminderTime } = useSettings();
    const allowed = useSystemSetting("notifications", () =>
        reminders.isAllowed()
    );
    const [wasRefused, setWasRefused] = useState(false);

    const { run } = useAction(setReminder, {
        failure: "The reminder couldn't be changed. Please try again.",
        onDone(isSet) {
            setWasRefused(!isSet);
            void allowed.refetch();
            if (isSet) onSet?.();
        },
    });

    const isWanted = wasRefused || reminderTime !== null;
    return {
        time: reminderTime,
        set: run,
        isBlocked: isWanted && allowed.data === false && !allowed.isFetching,
    };
}
