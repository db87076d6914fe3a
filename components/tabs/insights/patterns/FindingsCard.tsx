import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import {
    findingsInWords,
    GROUP_TITLES,
    groupFindings,
} from "@/domain/patterns/report/answers";
import type { PatternReport } from "@/domain/patterns/report/patternReport";
import { POSSIBLE_MEANING } from "@/domain/patterns/report/patternWording";
import { countOf } from "@/domain/text/wording";
import { FindingRow, useHasRowIcons } from "./FindingRow";
import { HarderDaysCaution } from "./HarderDaysCaution";
import { TIER_COLORS } from "./patternLook";

type Props = { report: PatternReport };

/** With this many, Insights fits two screens. */
const FIRST_FEW = 5;

/** Without the rows' icons, only colour sets a heading apart from them. */
const GROUP_COLORS = {
    better: colors.mint,
    harder: colors.rose,
    smaller: colors.sky,
};

/** The one list of what goes with better and harder days. */
export function FindingsCard({ report }: Props) {
    const [showsAll, setShowsAll] = useState(false);
    const hasIcons = useHasRowIcons();
    const all = useMemo(() => findingsInWords(report), [report]);
    const groups = groupFindings(all, showsAll ? Infinity : FIRST_FEW);
    // Under the harder days it also stands directly above the smaller differences.
    const cautioned = groups.find(({ findings }) =>
        findings.some(({ isHarder }) => isHarder)
    );
    const showsPossible = groups.some(({ findings }) =>
        findings.some(({ confidence }) => confidence === "possible")
    );
    const isFolded = all.length > FIRST_FEW;

    return (
        <Card style={[styles.card, isFolded && styles.endsInButton]}>
            {groups.map(each => (
                <View key={each.group} style={styles.group}>
                    <Text
                        variant="strong"
                        role="heading"
                        color={
                            hasIcons ? colors.text : GROUP_COLORS[each.group]
                        }
                    >
                        {GROUP_TITLES[each.group]}
                    </Text>
                    {each.findings.map(finding => (
                        <FindingRow
                            key={finding.subject.id}
                            subject={finding.subject}
                            name={finding.name}
                            spokenName={finding.title}
                            detail={finding.counts}
                            color={finding.isHarder ? colors.rose : colors.mint}
                            pill={{
                                label: finding.tier,
                                color: TIER_COLORS[finding.confidence],
                            }}
                        />
                    ))}
                    {each === cautioned && <HarderDaysCaution />}
                </View>
            ))}
            {showsPossible && (
                <Text variant="caption" soft>
                    {POSSIBLE_MEANING}
                </Text>
            )}
            <View style={[styles.foot, isFolded && styles.tucked]}>
                <Text variant="caption" soft style={styles.scope}>
                    From your whole journal: {countOf(report.dayCount, "day")}
                </Text>
                {isFolded && (
                    <TextButton
                        small
                        label={
                            showsAll ? "Show fewer" : `Show all ${all.length}`
                        }
                        onPress={() => setShowsAll(!showsAll)}
                    />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.gap },
    endsInButton: { paddingBottom: spacing.xs },
    group: { gap: 2 },
    foot: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.sm,
    },
    tucked: { marginTop: -spacing.gap },
    scope: { flexShrink: 1 },
});
