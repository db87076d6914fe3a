import { useNavigation } from "@react-navigation/native";
import { colors } from "../../../../constants/colors";
import {
    type PatternReport,
    previewsOf,
} from "../../../../domain/insights/patternReport";
import {
    headlineDetail,
    headlineTitle,
} from "../../../../domain/insights/patternWording";
import { shortList } from "../../../../domain/insights/periodWording";
import { countOf } from "../../../../domain/text/wording";
import { Row } from "../../../common/rows/Row";
import { RowGroup } from "../../../common/rows/RowGroup";
import { SectionIntro } from "../SectionIntro";
import { ComparisonCard } from "./ComparisonCard";
import { OutlookCard } from "./OutlookCard";
import { PatternCard } from "./PatternCard";

type Props = { report: PatternReport };

/** The headlines or, until there is one, the most telling comparisons. */
export function Headlines({ report }: Props) {
    const navigation = useNavigation();
    const { headlines, earlySigns, table, dayCount } = report;
    const previews = previewsOf(report);
    const watched = earlySigns.filter(
        sign => !previews.some(({ subject }) => subject.id === sign.subject.id)
    );

    return (
        <>
            <SectionIntro
                title="What goes with your mood"
                note={`From your whole journal (${countOf(dayCount, "day")}), whatever the chart shows.`}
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
                        icon="timer-sand"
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
