import { Notice } from "@/components/common/card/Notice";
import { colors } from "@/constants/colors";
import { formatDate } from "@/domain/dates/format";
import type { LocalDate } from "@/domain/dates/localDate";
import { useCheckInsOn } from "@/hooks/checkIn/useCheckIns";

type Props = { date: LocalDate; onAccept: () => void };

/** Just after midnight, offers the day that has ended if it has no check-in. */
export function YesterdayOffer({ date, onAccept }: Props) {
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
