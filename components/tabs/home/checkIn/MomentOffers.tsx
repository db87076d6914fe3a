import type { Control } from "react-hook-form";
import {
    type CheckInForm,
    eveningBefore,
    type Moment,
} from "@/domain/checkIn/checkInForm";
import { useMoment } from "@/hooks/checkIn/useMoment";
import { useToday } from "@/hooks/contexts";
import { TimeNowOffer } from "./TimeNowOffer";
import { YesterdayOffer } from "./YesterdayOffer";

type Props = {
    control: Control<CheckInForm>;
    isNew: boolean;
    begunAt: Moment | null;
};

/** Offers another day or time when the form's own may not be the one that is meant. */
export function MomentOffers({ control, isNew, begunAt }: Props) {
    const today = useToday();
    const { moment, moveTo } = useMoment(control);
    const evening = isNew ? eveningBefore(moment, today) : null;
    const isAsBegun =
        begunAt?.localDate === moment.localDate &&
        begunAt.localTime === moment.localTime;

    return (
        <>
            {evening && (
                <YesterdayOffer
                    date={evening.localDate}
                    onAccept={() => moveTo(evening)}
                />
            )}
            {isAsBegun && <TimeNowOffer begunAt={moment} onAccept={moveTo} />}
        </>
    );
}
