import { useNavigation } from "@react-navigation/native";
import { markReportSeen } from "@/actions/reports/newReport";
import { colors } from "@/constants/colors";
import { formatWeek } from "@/domain/dates/format";
import { type LocalDate, weekOf } from "@/domain/dates/localDate";
import { useAction } from "@/hooks/actions/useAction";
import { useIsLargeText, useToday } from "@/hooks/contexts";
import { OfferCard } from "./OfferCard";

type Props = { weekStart: LocalDate };

export function ReportOffer({ weekStart }: Props) {
    const navigation = useNavigation();
    const today = useToday();
    const marking = useAction(markReportSeen);
    // On a line of its own, "11–17 Jan" cannot break at the dash.
    const space = useIsLargeText() ? "\n" : " ";
    return (
        <OfferCard
            icon="email-open-heart-outline"
            color={colors.moon}
            title="Your weekly report is ready"
            detail={`Look back on${space}${formatWeek(weekOf(weekStart), today)}`}
            onPress={() => navigation.navigate("WeeklyReport", { weekStart })}
            onDismiss={() => marking.run(weekStart)}
        />
    );
}
