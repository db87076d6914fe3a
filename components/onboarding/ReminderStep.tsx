import { useState } from "react";
import { TimeWheels } from "@/components/common/picker/TimeWheels";
import { NotificationsOffNotice } from "@/components/settings/NotificationsOffNotice";
import { SUGGESTED_REMINDER } from "@/domain/entities/settings";
import { keepWhole } from "@/domain/text/spacing";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";
import { useReminder } from "@/hooks/reminder/useReminder";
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
            message="Only if you haven't checked in."
            offer={{
                label: `Remind me ${reminder.atOrAround} ${keepWhole(formatTime(time))}`,
                onPress: () => reminder.change({ isOn: true, times: [time] }),
            }}
            onBack={step.onBack}
            // It may have been set before the user came back to this page.
            onNext={() =>
                reminder.isOn ? reminder.change({ isOn: false }) : step.onNext()
            }
        >
            {reminder.isBlocked && <NotificationsOffNotice />}
            <TimeWheels value={time} onChange={setTime} reach={1} />
        </OfferStep>
    );
}
