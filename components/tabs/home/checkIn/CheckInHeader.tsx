import { useState } from "react";
import type { Control } from "react-hook-form";
import { PageHeader } from "@/components/common/header/PageHeader";
import { TitleButton } from "@/components/common/header/TitleButton";
import type { CheckInForm } from "@/domain/checkIn/checkInForm";
import { formatRelativeDay } from "@/domain/dates/format";
import { keepWhole } from "@/domain/text/spacing";
import { useMoment } from "@/hooks/checkIn/useMoment";
import { useToday } from "@/hooks/contexts";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";
import { MomentSheet } from "./MomentSheet";

type Props = { control: Control<CheckInForm>; isNew: boolean };

/** Its title is the day and time that the check-in is for, and a tap changes them. */
export function CheckInHeader({ control, isNew }: Props) {
    const today = useToday();
    const formatTime = useTimeFormat();
    const [isChoosing, setIsChoosing] = useState(false);
    const { moment, moveTo } = useMoment(control);
    const when = [
        formatRelativeDay(moment.localDate, today),
        moment.localTime && keepWhole(formatTime(moment.localTime)),
    ]
        .filter(Boolean)
        .join(", ");

    return (
        <>
            <PageHeader close>
                <TitleButton
                    heading={isNew ? "Check in" : "Edit check-in"}
                    title={when}
                    action="Change the day or time"
                    onPress={() => setIsChoosing(true)}
                />
            </PageHeader>
            {isChoosing && (
                <MomentSheet
                    initial={moment}
                    onChoose={moveTo}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}
