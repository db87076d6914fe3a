import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { directionColorOf } from "@/components/tabs/insights/patterns/patternLook";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { DailyTable } from "@/domain/patterns/dailyTable";
import { type Finding, hasGap, testedOf } from "@/domain/patterns/finding";
import { compareDays } from "@/domain/patterns/report/comparison";
import {
    explainComparison,
    nameSides,
} from "@/domain/patterns/report/comparisonWording";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { explainAverage } from "@/domain/patterns/report/patternWording";
import { FacesRow } from "./FacesRow";

type Props = { pattern: Pattern; finding: Finding; table: DailyTable };

/** Days with and without, in tens of faces. What the faces cannot show is said as an average. */
export function FacesCard({ pattern, finding, table }: Props) {
    const { subject, lead } = pattern;
    const comparison = useMemo(
        () => compareDays(pattern, finding, table),
        [pattern, finding, table]
    );
    const tested = testedOf(finding);
    const needsAverage = hasGap(finding) || !comparison?.showsFinding;
    if (!comparison && !tested) return null;
    const names = comparison && nameSides(subject, finding, comparison);
    const note = comparison && explainComparison(finding, comparison);

    return (
        <Card style={styles.card}>
            {finding !== lead && (
                <Text variant="strong" role="heading">
                    {finding.lag ? "The next day" : "On the day itself"}
                </Text>
            )}
            {tested && needsAverage && (
                <Text>{explainAverage(finding, tested, subject)}</Text>
            )}
            {comparison && names && (
                <>
                    <FacesRow
                        color={tested ? directionColorOf(finding) : colors.text}
                        label={names[0]}
                        tally={comparison.these}
                        face={comparison.face}
                    />
                    <FacesRow
                        color={colors.textSoft}
                        label={names[1]}
                        tally={comparison.others}
                        face={comparison.face}
                    />
                </>
            )}
            {note ? (
                <Text variant="caption" soft>
                    {note}
                </Text>
            ) : null}
        </Card>
    );
}

const styles = StyleSheet.create({ card: { gap: spacing.gap } });
