import type { Control } from "react-hook-form";
import { Notice } from "@/components/common/card/Notice";
import { colors } from "@/constants/colors";
import {
    type CheckInForm,
    eveningBefore,
    isWithinAnHour,
    type Moment,
} from "@/domain/checkIn/checkInForm";
import { formatDate } from "@/domain/dates/format";
import { type LocalDate, momentOf } from "@/domain/dates/localDate";
import { useCheckInsOn } from "@/hooks/checkIn/useCheckIns";
import { useMoment } from "@/hooks/checkIn/useMoment";
import { useToday } from "@/hooks/contexts";
import { useNow } from "@/hooks/dates/useNow";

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

type YesterdayOfferProps = { date: LocalDate; onAccept: () => void };

/** Just after midnight, offers the day that has ended if it has no check-in. */
function YesterdayOffer({ date, onAccept }: YesterdayOfferProps) {
    if (useCheckInsOn(date).data?.length !== 0) return null;
    const day = formatDate(date, "weekday");
    return (
        <Notice
            icon="weather-night"
            color={colors.moon}
            message={`It's past midnight, and ${day} has no check-in yet.`}
            action={{ label: `Count this for ${day}`, onPress: onAccept }}
        />
    );
}

type TimeNowOfferProps = { begunAt: Moment; onAccept: (now: Moment) => void };

/** For a form that was begun and then left open for hours. */
function TimeNowOffer({ begunAt, onAccept }: TimeNowOfferProps) {
    const now = momentOf(useNow());
    if (isWithinAnHour(begunAt, now)) return null;
    return (
        <Notice
            icon="history"
            color={colors.moon}
            message="You began this check-in a while ago."
            action={{ label: "Use the time now", onPress: () => onAccept(now) }}
        />
    );
}
