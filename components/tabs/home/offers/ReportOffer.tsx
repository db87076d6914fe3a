import { useNavigation } from "@react-navigation/native";
import { colors } from "@/constants/colors";
import { formatWeek } from "@/domain/dates/format";
import { weekOf } from "@/domain/dates/localDate";
import { useIsLargeText, useToday } from "@/hooks/contexts";
import { useNewReport } from "@/hooks/reports/useNewReport";
import { OfferCard } from "./OfferCard";

export function ReportOffer() {
    const navigation = useNavigation();
    const today = useToday();
    const report = useNewReport();
    // On a line of its own, "11–17 Jan" cannot break at the dash.
    const space = useIsLargeText() ? "\n" : " ";
    if (!report) return null;
    const { weekStart, dismiss } = report;
    return (
        <OfferCard
            icon="email-open-heart-outline"
            color={colors.moon}
            title="Your weekly report is ready"
            detail={`Look back on${space}${formatWeek(weekOf(weekStart), today)}`}
            onPress={() => navigation.navigate("WeeklyReport", { weekStart })}
            onDismiss={dismiss}
        />
    );
}
