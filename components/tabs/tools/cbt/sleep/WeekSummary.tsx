import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { programmeColors } from "@/constants/programmeColors";
import {
    averageOf,
    measureNights,
    NIGHTS_NEEDED,
} from "@/domain/cbt/sleep/diary";
import { efficiencyOf, type Night } from "@/domain/cbt/sleep/night";
import { formatDate } from "@/domain/dates/format";
import { addDays } from "@/domain/dates/localDate";
import { countOf } from "@/domain/text/wording";
import { SleepFigures } from "./SleepFigures";

type Props = { diary: Night[] };

const TALLEST = 84;

/**
 * The latest nights, named by their evenings as in the diary. Each bar is the time
 * in bed, filled as far as it was slept.
 */
export function WeekSummary({ diary }: Props) {
    const nights = measureNights(diary).slice(-NIGHTS_NEEDED);
    if (nights.length < 2) return null;
    const average = averageOf(nights);
    const scale = TALLEST / Math.max(...nights.map(night => night.inBed));

    return (
        <Card>
            <Text variant="strong">
                Your latest {countOf(nights.length, "night")}
            </Text>
            <Text variant="small" soft>
                You slept for {efficiencyOf(average)}% of your time in bed: the
                bright part of each bar.
            </Text>
            <View aria-hidden style={styles.bars}>
                {nights.map(({ morning, inBed, asleep }) => (
                    <View key={morning} style={styles.column}>
                        <View style={[styles.inBed, { height: inBed * scale }]}>
                            <View
                                style={[
                                    styles.asleep,
                                    { height: asleep * scale },
                                ]}
                            />
                        </View>
                        <Text variant="caption" soft maxScale={1.2}>
                            {formatDate(addDays(morning, -1), "weekdayShort")}
                        </Text>
                    </View>
                ))}
            </View>
            <SleepFigures sleep={average} />
        </Card>
    );
}

const styles = StyleSheet.create({
    bars: {
        flexDirection: "row",
        alignItems: "flex-end",
        marginVertical: spacing.xs,
    },
    column: { flex: 1, alignItems: "center", gap: spacing.xs },
    inBed: {
        width: 22,
        justifyContent: "flex-end",
        overflow: "hidden",
        borderRadius: spacing.sm,
        backgroundColor: colors.line,
    },
    asleep: { backgroundColor: programmeColors.insomnia },
});
