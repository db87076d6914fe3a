import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import type { FrogPose } from "@/components/common/art/Frog";
import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Card } from "@/components/common/card/Card";
import { MoodKey } from "@/components/common/charts/MoodKey";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { Text } from "@/components/common/text/Text";
import { DayGroups } from "@/components/tabs/insights/patterns/DayGroups";
import { TierPill } from "@/components/tabs/insights/patterns/TierPill";
import { spacing } from "@/constants/layout";
import { type Finding, isHeadline } from "@/domain/patterns/finding";
import type { Evidence } from "@/domain/patterns/report/evidence";
import {
    hasHeadline,
    type Pattern,
} from "@/domain/patterns/report/patternReport";
import {
    describeR,
    patternTitle,
} from "@/domain/patterns/report/patternWording";
import { countOf } from "@/domain/text/wording";
import { useIsLargeText } from "@/hooks/contexts";
import { Claim } from "./Claim";
import { EffectCard } from "./EffectCard";
import { PatternFoot } from "./PatternFoot";
import { Reasoning } from "./Reasoning";
import { ScatterCard } from "./ScatterCard";

type Props = { pattern: Pattern; evidence: Evidence };

/** A longer name leaves a small phone's header no room for the label. */
const SHORT_NAME = 12;

function poseFor(finding: Finding): FrogPose {
    if (!isHeadline(finding)) return "calm";
    return finding.r > 0 ? "great" : "okay";
}

export function PatternPage({ pattern, evidence: { days, groups } }: Props) {
    const { subject, lead } = pattern;
    const navigation = useNavigation();
    const hasRoom = !useIsLargeText() && subject.name.length <= SHORT_NAME;
    const pill = lead.tier && <TierPill finding={lead} />;
    const figure = describeR(pattern);

    return (
        <Screen
            header={
                <PageHeader
                    title={subject.name}
                    right={hasRoom && <View style={styles.pill}>{pill}</View>}
                />
            }
            footer={
                days.length > 0 && (
                    <Button
                        tone="secondary"
                        label={
                            days.length === 1
                                ? "See that day"
                                : `See those ${countOf(days.length, "day")}`
                        }
                        onPress={() =>
                            navigation.navigate("PatternDays", {
                                id: subject.id,
                            })
                        }
                    />
                )
            }
        >
            <Claim words={patternTitle(pattern)} pose={poseFor(lead)}>
                {!hasRoom && pill}
            </Claim>
            {subject.kind === "health" && days.length > 0 && (
                <ScatterCard id={subject.id} finding={lead} days={days} />
            )}
            {days.length > 0 && (
                <Card style={styles.groups}>
                    <DayGroups groups={groups} />
                    <MoodKey />
                </Card>
            )}
            {hasHeadline(pattern) && <EffectCard pattern={pattern} />}
            <Reasoning pattern={pattern} />
            <View style={styles.smallPrint}>
                {figure ? (
                    <Text variant="caption" soft>
                        {figure}
                    </Text>
                ) : null}
                <TextButton
                    small
                    label="How patterns work"
                    onPress={() => navigation.navigate("HowPatternsWork")}
                />
            </View>
            <PatternFoot pattern={pattern} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    pill: { marginRight: 10 },
    groups: { gap: spacing.gap },
    smallPrint: { alignItems: "flex-start", paddingHorizontal: spacing.xs },
});
