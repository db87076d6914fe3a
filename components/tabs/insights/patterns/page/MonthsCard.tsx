import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { formatDate } from "@/domain/dates/format";
import { monthOf } from "@/domain/dates/localDate";
import type { DailyTable } from "@/domain/patterns/dailyTable";
import {
    describeMonth,
    monthToName,
    yearsOfUse,
} from "@/domain/patterns/report/months";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { keepWhole } from "@/domain/text/spacing";
import { useToday } from "@/hooks/contexts";

type Props = { pattern: Pattern; table: DailyTable };

const TALLEST = 56;
const SHORTEST = 3;

/** A tag's days in each month, or a number's average, twelve months at a time. */
export function MonthsCard({ pattern, table }: Props) {
    const { subject } = pattern;
    const today = useToday();
    const years = useMemo(
        () => yearsOfUse(pattern, table, today),
        [pattern, table, today]
    );
    const [chosen, setYearsBack] = useState(0);
    const yearsBack = Math.min(chosen, years.length - 1);
    const months = years[yearsBack];
    if (!months) return null;

    // Every year is drawn to one scale, so that turning back compares them.
    const values = years.flat().map(({ value }) => value ?? 0);
    const floor = Math.min(0, ...values);
    const range = Math.max(...values) - floor || 1;
    const named = monthToName(months, today);
    const span = [months[0]!, months.at(-1)!]
        .map(({ month }) => keepWhole(formatDate(month, "monthYearShort")))
        .join(" to ");
    const spoken = months
        .filter(({ value }) => value !== null)
        .map(month => describeMonth(subject, month, today));
    const isRecent =
        years.length === 1 && months.at(-1)!.month === monthOf(today).from;

    return (
        <Card style={!isRecent && styles.endsInPager}>
            <View style={styles.top}>
                <Text variant="strong" role="heading">
                    {subject.kind === "tag" ? "How often" : "Daily average"}
                </Text>
                {named && (
                    <Text variant="small" soft>
                        {describeMonth(subject, named, today)}
                    </Text>
                )}
            </View>
            <View
                accessible
                role="img"
                aria-label={`${span}: ${spoken.join(", ")}`}
                style={styles.bars}
            >
                {months.map(each => {
                    const share = ((each.value ?? floor) - floor) / range;
                    const bar = {
                        height: SHORTEST + share * (TALLEST - SHORTEST),
                        backgroundColor:
                            each === named ? colors.sky : colors.line,
                    };
                    return (
                        <View key={each.month} style={styles.column}>
                            <View style={styles.room}>
                                <View style={[styles.bar, bar]} />
                            </View>
                            <Text variant="caption" soft center maxScale={1.4}>
                                {formatDate(each.month, "month").charAt(0)}
                            </Text>
                        </View>
                    );
                })}
            </View>
            {!isRecent && (
                <View style={styles.pager}>
                    <IconButton
                        repeats
                        icon="chevron-left"
                        label="The year before"
                        disabled={yearsBack === years.length - 1}
                        onPress={() => setYearsBack(yearsBack + 1)}
                    />
                    <Text
                        variant="small"
                        soft
                        center
                        maxScale={1.4}
                        style={styles.span}
                    >
                        {span}
                    </Text>
                    <IconButton
                        repeats
                        icon="chevron-right"
                        label="The year after"
                        disabled={yearsBack === 0}
                        onPress={() => setYearsBack(yearsBack - 1)}
                    />
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    endsInPager: { paddingBottom: spacing.xs },
    top: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: spacing.sm,
    },
    bars: { flexDirection: "row" },
    column: { flex: 1, gap: spacing.xs },
    room: { height: TALLEST, justifyContent: "flex-end", alignItems: "center" },
    bar: { width: "70%", borderRadius: 6 },
    pager: {
        flexDirection: "row",
        alignItems: "center",
        marginTop: -spacing.sm,
        marginHorizontal: -spacing.gap,
    },
    span: { flex: 1 },
});
