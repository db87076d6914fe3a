import { useNavigation } from "@react-navigation/native";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Screen } from "@/components/common/screen/Screen";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import { colors } from "@/constants/colors";
import type { DailyTable } from "@/domain/patterns/dailyTable";
import { confidenceOf, testedOf } from "@/domain/patterns/finding";
import { daysBehind } from "@/domain/patterns/report/evidence";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { describeR, LABELS } from "@/domain/patterns/report/patternWording";
import {
    checksTitle,
    describeConfidence,
    testsPassed,
} from "@/domain/patterns/report/reasoning";
import { Claim } from "./Claim";
import { EffectCard } from "./EffectCard";
import { Point } from "./Point";
import { ScatterCard } from "./ScatterCard";

type Props = { pattern: Pattern; table: DailyTable };

/** The method behind one pattern: the checks that it passed, its range and its r. */
export function ChecksPage({ pattern, table }: Props) {
    const { subject, lead } = pattern;
    const navigation = useNavigation();
    const tested = testedOf(lead);
    const figure = describeR(pattern);
    return (
        <Screen header={<PageHeader title={subject.name} />}>
            <Claim words={checksTitle(lead)} pose="calm" />
            {tested && (
                <>
                    <TitledCard
                        title={`It is ${LABELS[confidenceOf(tested)]}`}
                        sentence={describeConfidence(tested) ?? undefined}
                    >
                        {testsPassed(tested).map(test => (
                            <Point
                                key={test}
                                icon="check-circle"
                                color={colors.mint}
                                text={test}
                            />
                        ))}
                    </TitledCard>
                    <EffectCard pattern={pattern} />
                </>
            )}
            {subject.kind !== "tag" && lead.n > 0 && (
                <ScatterCard
                    subject={subject}
                    finding={lead}
                    days={daysBehind(pattern, table)}
                />
            )}
            {figure ? (
                <TitledCard title="How close a link" sentence={figure} />
            ) : null}
            <RowGroup>
                <Row
                    icon="lightbulb-outline"
                    color={colors.sky}
                    title="How patterns work"
                    onPress={() => navigation.navigate("HowPatternsWork")}
                />
            </RowGroup>
        </Screen>
    );
}
