import { StyleSheet, View } from "react-native";
import { Frog } from "@/components/common/art/Frog";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { PatternReport } from "@/domain/patterns/report/patternReport";
import { describeSearch } from "@/domain/patterns/report/searchWording";
import { RULES } from "@/domain/patterns/rules";
import { useIsLargeText } from "@/hooks/contexts";
import { FirstDays } from "./FirstDays";

type Props = { report: PatternReport };

/** Says how the search for patterns is going, while there is no finding. */
export function OutlookCard({ report }: Props) {
    const isLargeText = useIsLargeText();
    const { title, message } = describeSearch(report);
    const isStarting = report.dayCount < RULES.minDays;
    return (
        <Card style={styles.card}>
            <View style={styles.top}>
                <View style={styles.words}>
                    <Text variant="heading" color={colors.moon}>
                        {title}
                    </Text>
                    <Text variant="small" soft>
                        {message}
                    </Text>
                </View>
                {!isLargeText && (
                    <Frog pose={isStarting ? "good" : "calm"} size={60} />
                )}
            </View>
            {isStarting && <FirstDays moods={report.table.mood} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.gap },
    top: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
    words: { flex: 1, gap: 2 },
});
