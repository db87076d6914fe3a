import { StyleSheet, View } from "react-native";
import { ProPrompt } from "@/components/pro/ProPrompt";
import { spacing } from "@/constants/layout";
import type { PeriodSummary } from "@/domain/insights/period";
import type { PatternReport } from "@/domain/patterns/report/patternReport";
import { describeLocked } from "@/domain/patterns/report/searchWording";
import { RULES } from "@/domain/patterns/rules";
import { useIsInQuietHours } from "@/hooks/crisis/useQuietHours";
import { Blurred } from "./Blurred";
import { FirstDays } from "./patterns/FirstDays";
import { LockedCharts } from "./period/LockedCharts";

type Props = { period: PeriodSummary; report: PatternReport };

const WITHOUT_TEASING = {
    title: "Patterns are part of Pro",
    message: "All your check-ins are in History, which is always free.",
};

/** The user's own charts, blurred, behind a card that says what Pro would show them. */
export function LockedInsights({ period, report }: Props) {
    const hasCharts = period.loggedDays > 0;
    const words = useIsInQuietHours()
        ? WITHOUT_TEASING
        : describeLocked(report);
    return (
        <View>
            {hasCharts && (
                <Blurred>
                    <LockedCharts period={period} />
                </Blurred>
            )}
            <View style={hasCharts && styles.overCharts}>
                <ProPrompt reason="insights" {...words}>
                    {report.dayCount < RULES.minDays && (
                        <FirstDays moods={report.table.mood} />
                    )}
                </ProPrompt>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    overCharts: {
        paddingHorizontal: spacing.gap,
        paddingTop: 40,
        paddingBottom: 88,
    },
});
