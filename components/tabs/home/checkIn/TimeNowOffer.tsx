import { Notice } from "@/components/common/card/Notice";
import { colors } from "@/constants/colors";
import {
    isWithinAnHour,
    type Moment,
    momentOf,
} from "@/domain/checkIn/checkInForm";
import { useNow } from "@/hooks/dates/useNow";

type Props = { begunAt: Moment; onAccept: (now: Moment) => void };

/** For a form that was begun and then left open for hours. */
export function TimeNowOffer({ begunAt, onAccept }: Props) {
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
