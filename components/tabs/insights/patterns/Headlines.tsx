import { useNavigation } from "@react-navigation/native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SectionIntro } from "@/components/tabs/insights/SectionIntro";
import { colors } from "@/constants/colors";
import {
    type PatternReport,
    previewsOf,
} from "@/domain/patterns/report/patternReport";
import {
    headlineDetail,
    headlineTitle,
} from "@/domain/patterns/report/patternWording";
import { shortList } from "@/domain/text/wording";
import { useIsLargeText } from "@/hooks/contexts";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { ComparisonCard } from "./ComparisonCard";
import { OutlookCard } from "./OutlookCard";
import { PatternCard } from "./PatternCard";

type Props = { report: PatternReport };

/** The headlines or, until there is one, the most telling comparisons. */
export function Headlines({ report }: Props) {
    const navigation = useNavigation();
    const isNarrow = useIsNarrow();
    const isLargeText = useIsLargeText();
    const { headlines, earlySigns, table } = report;
    const previews = previewsOf(report);
    const watched = earlySigns.filter(
        sign => !previews.some(({ subject }) => subject.id === sign.subject.id)
    );

    return (
        <>
            <SectionIntro
                title="What goes with your mood"
                note="From your whole journal, not just the chart."
                right={
                    !isLargeText && (
                        <TextButton
                            small
                            label="All tags"
                            color={colors.textSoft}
                            onPress={() => navigation.navigate("AllPatterns")}
                        />
                    )
                }
            />
            {headlines.length === 0 && <OutlookCard report={report} />}
            {headlines.map(group => (
                <PatternCard
                    key={group.pattern.subject.id}
                    pattern={group.pattern}
                    title={headlineTitle(group)}
                    detail={headlineDetail(group)}
                />
            ))}
            {previews.map(pattern => (
                <ComparisonCard
                    key={pattern.subject.id}
                    pattern={pattern}
                    table={table}
                />
            ))}
            {watched.length > 0 && (
                <RowGroup>
                    <Row
                        icon={isNarrow ? undefined : "timer-sand"}
                        color={colors.textSoft}
                        title={`Still watching ${watched.length} more`}
                        detail={shortList(
                            watched.map(({ subject }) => subject.name)
                        )}
                        onPress={() => navigation.navigate("EarlySigns")}
                    />
                </RowGroup>
            )}
        </>
    );
}
