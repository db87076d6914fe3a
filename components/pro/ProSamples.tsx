import type { ReactNode } from "react";
import {
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
} from "react-native";
import { Card } from "@/components/common/card/Card";
import { Pill } from "@/components/common/chip/Pill";
import { Text } from "@/components/common/text/Text";
import { FacesRow } from "@/components/tabs/insights/patterns/page/FacesRow";
import { GoodDayBars } from "@/components/tabs/insights/period/GoodDayBars";
import { WeekFaces } from "@/components/tabs/insights/reports/WeekFaces";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import { eachDay, type LocalDate, weekOf } from "@/domain/dates/localDate";
import type { PaywallReason } from "@/domain/pro/feature";

type Sample = { title: string; reason: PaywallReason; chart: ReactNode };

/** How much of the next card shows, as a hint that the row slides. */
const PEEK = 20;

const MONDAY = "2024-01-01" as LocalDate;
const SCORES = [3, 2, 3, 4, 4, 5, 4];
const WEEK = eachDay(weekOf(MONDAY)).map((localDate, index) => ({
    localDate,
    count: 1,
    average: SCORES[index] ?? 3,
}));

const SAMPLES: Sample[] = [
    {
        title: "Walks go with good days",
        reason: "insights",
        chart: (
            <>
                <FacesRow
                    label="With a walk"
                    face="good"
                    color={colors.mint}
                    tally={{ days: 30, count: 7, outOf: 10 }}
                />
                <FacesRow
                    label="Without"
                    face="good"
                    color={colors.textSoft}
                    tally={{ days: 40, count: 4, outOf: 10 }}
                />
            </>
        ),
    },
    {
        title: "A weekly report",
        reason: "reports",
        chart: (
            <>
                <WeekFaces weekStart={MONDAY} days={WEEK} />
                <Text variant="small" soft>
                    The week grew brighter as it went on, and Saturday was its
                    best day.
                </Text>
            </>
        ),
    },
    {
        title: "Sleep and mood",
        reason: "health",
        chart: (
            <GoodDayBars
                minDays={1}
                groups={[
                    {
                        name: "7 hours or more",
                        days: 18,
                        goodDays: 13,
                        average: 3.9,
                    },
                    {
                        name: "Under 7 hours",
                        days: 12,
                        goodDays: 4,
                        average: 3.1,
                    },
                ]}
            />
        ),
    },
];

/** Parts of Insights with made-up figures. The one that the user came for is first. */
export function ProSamples({ reason }: { reason?: PaywallReason }) {
    const column = Math.min(useWindowDimensions().width, sizes.column);
    const width = column - 2 * spacing.gutter - PEEK;
    const samples = [
        ...SAMPLES.filter(sample => sample.reason === reason),
        ...SAMPLES.filter(sample => sample.reason !== reason),
    ];
    return (
        <ScrollView
            horizontal
            tabIndex={0}
            role="group"
            aria-label="Samples of Pro, with made-up figures"
            showsHorizontalScrollIndicator={false}
            snapToInterval={width + spacing.sm}
            decelerationRate="fast"
            style={styles.strip}
            contentContainerStyle={styles.cards}
        >
            {samples.map(({ title, chart }) => (
                <Card key={title} style={[styles.card, { width }]}>
                    <View style={styles.top}>
                        <Text variant="voice" style={styles.title}>
                            {title}
                        </Text>
                        <Pill label="Sample" color={colors.moon} />
                    </View>
                    {chart}
                </Card>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
    cards: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
    card: {
        justifyContent: "space-between",
        gap: 6,
        paddingVertical: spacing.gap,
    },
    top: {
        flexDirection: "row",
        flexWrap: "wrap-reverse",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.sm,
    },
    title: { flexShrink: 1 },
});
