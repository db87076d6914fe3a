import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Scene } from "@/components/common/art/Scene";
import { Card } from "@/components/common/card/Card";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Text } from "@/components/common/text/Text";
import { DayLink } from "@/components/tabs/insights/DayLink";
import { sizes, spacing } from "@/constants/layout";
import type { DateRange } from "@/domain/dates/localDate";
import { nameOfPoint } from "@/domain/insights/chartPoints";
import type { PeriodSummary } from "@/domain/insights/period";
import { PERIOD_NAMES } from "@/domain/insights/periodLength";
import { describePeriod } from "@/domain/insights/periodWording";
import { countOf } from "@/domain/text/wording";
import { useToday } from "@/hooks/contexts";
import { TrendChart } from "./TrendChart";

type Props = { period: PeriodSummary; showsChange: boolean };

export const TrendCard = memo(function TrendCard({
    period,
    showsChange,
}: Props) {
    const { step, points } = period.chart;
    const navigation = useNavigation();
    const today = useToday();
    const [touched, setTouched] = useState<DateRange>();
    const chosen = points.find(
        ({ date, to }) => date === touched?.from && to === touched.to
    );

    if (period.loggedDays === 0)
        return (
            <Card>
                <EmptyState
                    art={<Scene small name="quietPeriod" />}
                    title={`A quiet ${PERIOD_NAMES[period.length].spoken.toLowerCase()}`}
                    message="Your chart picks up again with your next check-in."
                    action={{
                        label: "Check in",
                        onPress: () => navigation.navigate("CheckIn"),
                    }}
                />
            </Card>
        );

    const { title, detail, basis } = describePeriod(period, showsChange);
    return (
        <Card style={styles.card}>
            <View>
                <Text variant="heading" role="heading">
                    {title}
                </Text>
                <Text variant="small" soft>
                    {detail}
                </Text>
            </View>
            <TrendChart
                period={period}
                chosen={chosen}
                onChoose={({ date, to }) => setTouched({ from: date, to })}
            />
            <View style={styles.foot}>
                {chosen ? (
                    <DayLink
                        date={chosen.date}
                        average={chosen.average}
                        name={nameOfPoint(chosen, step, today)}
                        note={
                            step !== "day" && chosen.days > 0
                                ? countOf(chosen.days, "day")
                                : undefined
                        }
                    />
                ) : (
                    <Text variant="caption" soft center maxScale={1.5}>
                        {`Touch a ${step}. ${basis ?? "Each day counts once in the average."}`}
                    </Text>
                )}
            </View>
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { gap: spacing.xs, paddingBottom: spacing.xs },
    foot: { minHeight: sizes.touch, justifyContent: "center" },
});
