import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Frog } from "@/components/common/art/Frog";
import { Card } from "@/components/common/card/Card";
import { Pill } from "@/components/common/chip/Pill";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Text } from "@/components/common/text/Text";
import { DayLink } from "@/components/tabs/insights/DayLink";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import type { LocalDate } from "@/domain/dates/localDate";
import type { PeriodSummary } from "@/domain/insights/period";
import { describeChange } from "@/domain/insights/periodWording";
import { formatMood } from "@/domain/mood/formatMood";
import { TrendChart } from "./TrendChart";

type Props = { period: PeriodSummary; showsChange: boolean };

export const TrendCard = memo(function TrendCard({
    period,
    showsChange,
}: Props) {
    const { length, days, average } = period;
    const navigation = useNavigation();
    const [chosenDate, setChosenDate] = useState<LocalDate>();
    const comparison = showsChange ? describeChange(period) : null;
    const chosen = days.find(({ date }) => date === chosenDate);

    if (average === null)
        return (
            <Card>
                <EmptyState
                    art={<Frog pose="calm" size={64} />}
                    title={`A quiet ${length} days`}
                    message="Your chart picks up again with your next check-in."
                    action={{
                        label: "Check in",
                        onPress: () => navigation.navigate("CheckIn"),
                    }}
                />
            </Card>
        );

    return (
        <Card style={styles.card}>
            <View style={styles.summary}>
                <Text variant="small" soft>
                    <Text variant="figure">{formatMood(average)}</Text> average
                    mood
                </Text>
                {comparison !== null && (
                    <Pill
                        label={comparison}
                        color={
                            comparison.startsWith("+")
                                ? colors.mint
                                : colors.textSoft
                        }
                    />
                )}
            </View>
            <TrendChart
                period={period}
                chosen={chosen}
                onChoose={setChosenDate}
            />
            <View style={styles.foot}>
                {chosen ? (
                    <DayLink {...chosen} />
                ) : (
                    <Text variant="caption" soft center maxScale={1.5}>
                        Touch a day. Each counts once in the average.
                    </Text>
                )}
            </View>
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { gap: spacing.xs, paddingBottom: spacing.sm },
    summary: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        gap: spacing.xs,
    },
    foot: { minHeight: sizes.header, justifyContent: "center" },
});
