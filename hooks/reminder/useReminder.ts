import { useState } from "react";
import { setReminder } from "@/actions/reminder/setReminder";
import type { ClockTime } from "@/domain/dates/localDate";
import { useServices } from "@/hooks/app/contexts";
import { useAction } from "@/hooks/app/useAction";
import { usePhoneFact } from "@/hooks/app/usePhoneFact";
import { useSettings } from "@/hooks/records/useSettings";

export const SUGGESTED_REMINDER: ClockTime = "20:00";

export function useReminder({ onSet }: { onSet?: () => void } = {}) {
    const { reminders } = useServices();
    const { reminderTime } = useSettings();
    const allowed = usePhoneFact("notifications", () => reminders.isAllowed());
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
