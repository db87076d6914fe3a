import { StyleSheet, View } from "react-native";
import { Notice } from "@/components/common/card/Notice";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { Text } from "@/components/common/text/Text";
import { tierOf } from "@/components/tabs/insights/patterns/patternLook";
import { TierPill } from "@/components/tabs/insights/patterns/TierPill";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { DailyTable } from "@/domain/patterns/dailyTable";
import { describeScope } from "@/domain/patterns/report/evidence";
import {
    findingsOf,
    goesWithHarderDays,
    type Pattern,
} from "@/domain/patterns/report/patternReport";
import {
    HARDER_DAYS_CAUTION,
    patternTitle,
    POSSIBLE_MEANING,
} from "@/domain/patterns/report/patternWording";
import { useIsLargeText } from "@/hooks/contexts";
import { FacesCard } from "./FacesCard";
import { FurtherRows } from "./FurtherRows";
import { MonthsCard } from "./MonthsCard";
import { PatternFoot } from "./PatternFoot";
import { Standing } from "./Standing";

type Props = { pattern: Pattern; table: DailyTable };

/** A longer name leaves a small phone's header no room for the label. */
const SHORT_NAME = 12;

export function PatternPage({ pattern, table }: Props) {
    const { subject, lead } = pattern;
    const hasRoom = !useIsLargeText() && subject.name.length <= SHORT_NAME;
    const tier = tierOf(lead);
    const pill = tier && <TierPill tier={tier} />;
    const scope = describeScope(pattern, table);

    return (
        <Screen
            header={
                <PageHeader
                    title={subject.name}
                    right={hasRoom && <View style={styles.pill}>{pill}</View>}
                />
            }
        >
            <View style={styles.claim}>
                {!hasRoom && pill}
                <Text
                    variant="headline"
                    role="heading"
                    maxScale={1.4}
                    style={styles.title}
                >
                    {patternTitle(pattern)}
                </Text>
                {tier === "possible" && (
                    <Text variant="small">{POSSIBLE_MEANING}</Text>
                )}
                {scope ? (
                    <Text variant="caption" soft>
                        {scope}
                    </Text>
                ) : null}
            </View>
            {findingsOf(pattern).map(finding => (
                <FacesCard
                    key={finding.lag}
                    pattern={pattern}
                    finding={finding}
                    table={table}
                />
            ))}
            {goesWithHarderDays(pattern) && (
                <Notice message={HARDER_DAYS_CAUTION} color={colors.lilac} />
            )}
            <Standing pattern={pattern} />
            <MonthsCard pattern={pattern} table={table} />
            <FurtherRows pattern={pattern} />
            <PatternFoot pattern={pattern} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    pill: { marginRight: 10 },
    claim: { alignItems: "flex-start", gap: spacing.xs },
    title: { alignSelf: "stretch" },
});
