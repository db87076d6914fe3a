import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import type { DailyTable } from "@/domain/patterns/dailyTable";
import { describeGroup, evidenceFor } from "@/domain/patterns/report/evidence";
import {
    isEarlySign,
    type Pattern,
} from "@/domain/patterns/report/patternReport";
import { patternTitle } from "@/domain/patterns/report/patternWording";
import { nextStepOf } from "@/domain/patterns/report/reasoning";
import { DayGroups } from "./DayGroups";
import { EvidenceMeter } from "./EvidenceMeter";
import { PatternCard } from "./PatternCard";

type Props = { pattern: Pattern; table: DailyTable };

/** What the days show so far and, for an early sign, what would settle it. */
export function ComparisonCard({ pattern, table }: Props) {
    const { groups } = useMemo(
        () => evidenceFor(pattern, table),
        [pattern, table]
    );
    const [title, nextStep] = isEarlySign(pattern)
        ? [patternTitle(pattern), nextStepOf(pattern)]
        : [pattern.subject.name, null];
    return (
        <PatternCard
            pattern={pattern}
            title={title}
            spoken={[...groups.map(describeGroup), nextStep].join(" ")}
        >
            <DayGroups groups={groups} small />
            {nextStep ? (
                <View style={styles.next}>
                    <EvidenceMeter pattern={pattern} />
                    <Text variant="small" soft>
                        {nextStep}
                    </Text>
                </View>
            ) : null}
        </PatternCard>
    );
}

const styles = StyleSheet.create({
    next: {
        gap: 2,
        padding: spacing.gap,
        borderRadius: radius.control,
        backgroundColor: colors.raised,
    },
});
