import { type Control, useController } from "react-hook-form";
import type { CheckInForm, Moment } from "@/domain/checkIn/checkInForm";

/** The day and time that a check-in form is for. */
export function useMoment(control: Control<CheckInForm>) {
    const date = useController({ control, name: "localDate" }).field;
    const time = useController({ control, name: "localTime" }).field;
    return {
        moment: { localDate: date.value, localTime: time.value },
        moveTo({ localDate, localTime }: Moment) {
            date.onChange(localDate);
            time.onChange(localTime);
        },
    };
}
