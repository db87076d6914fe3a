import { useState } from "react";
import { TimeWheels } from "@/components/common/picker/TimeWheels";
import { NotificationsOffNotice } from "@/components/settings/NotificationsOffNotice";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";
import { SUGGESTED_REMINDER, useReminder } from "@/hooks/reminder/useReminder";
import { OfferStep, type StepProps } from "./OfferStep";

export function ReminderStep(step: StepProps) {
    const [time, setTime] = useState(SUGGESTED_REMINDER);
    const reminder = useReminder({ onSet: step.onNext });
    const formatTime = useTimeFormat();

    return (
        <OfferStep
            place="2 of 3"
            icon="bell"
            title="A gentle nudge each day?"
            message="Just one, when it suits you."
            offer={{
                label: `Remind me at ${formatTime(time).replace(" ", "\u00A0")}`,
                onPress: () => reminder.set(time),
            }}
            onBack={step.onBack}
            // It may have been set before the user came back to this page.
            onNext={() =>
                reminder.time === null ? step.onNext() : reminder.set(null)
            }
        >
            {reminder.isBlocked && <NotificationsOffNotice />}
            <TimeWheels value={time} onChange={setTime} reach={1} />
        </OfferStep>
    );
}
