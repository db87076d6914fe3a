import { useState } from "react";
import { changeReminder } from "@/actions/reminder/changeReminder";
import { reminderChoiceIn } from "@/domain/reminder/reminder";
import { useAction } from "@/hooks/actions/useAction";
import { useServices } from "@/hooks/contexts";
import { useSystemSetting } from "@/hooks/phone/useSystemSetting";
import { useSettings } from "@/hooks/records/useSettings";

export function useReminder({ onSet }: { onSet?: () => void } = {}) {
    const { reminders } = useServices();
    const choice = reminderChoiceIn(useSettings());
    const allowed = useSystemSetting("notifications", () =>
        reminders.isAllowed()
    );
    const [wasRefused, setWasRefused] = useState(false);

    const { run } = useAction(changeReminder, {
        failure: "The reminder couldn't be changed. Please try again.",
        onDone(isSet) {
            setWasRefused(!isSet);
            void allowed.refetch();
            if (isSet) onSet?.();
        },
    });

    const isWanted = wasRefused || choice.isOn;
    return {
        ...choice,
        change: run,
        atOrAround: reminders.isPunctual() ? "at" : "around",
        isBlocked: isWanted && allowed.data === false && !allowed.isFetching,
    };
}
