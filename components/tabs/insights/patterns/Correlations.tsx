import { useNavigation } from "@react-navigation/native";
import { colors } from "../../../../constants/colors";
import type { Pattern } from "../../../../domain/insights/patternReport";
import { R_NOTE } from "../../../../domain/insights/patternWording";
import { useSettings } from "../../../../hooks/records/useSettings";
import { Row } from "../../../common/rows/Row";
import { RowGroup } from "../../../common/rows/RowGroup";
import { SectionIntro } from "../SectionIntro";
import { CorrelationRow } from "./CorrelationRow";

type Props = { patterns: Pattern[] };

/** A list longer than this shows its first few, and the rest on their own page. */
const FULL_LIST = 16;
const FIRST_FEW = 8;

export function Correlations({ patterns }: Props) {
    const navigation = useNavigation();
    const { healthLinked } = useSettings();
    const isCut = patterns.length > FULL_LIST;
    return (
        <>
            <SectionIntro title="Every tag and health value" note={R_NOTE} />
            <RowGroup>
                {(isCut ? patterns.slice(0, FIRST_FEW) : patterns).map(
                    pattern => (
                        <CorrelationRow
                            key={pattern.subject.id}
                            pattern={pattern}
                        />
                    )
                )}
                {isCut && (
                    <Row
                        title={`See all ${patterns.length}`}
                        onPress={() => navigation.navigate("AllPatterns")}
                    />
                )}
            </RowGroup>
            <RowGroup>
                {!healthLinked && (
                    <Row
                        icon="heart-pulse"
                        title="Link health data"
                        detail="Add steps, sleep and heart rate"
                        onPress={() => navigation.navigate("HealthLink")}
                    />
                )}
                <Row
                    icon="lightbulb-outline"
                    color={colors.sky}
                    title="How patterns work"
                    onPress={() => navigation.navigate("HowPatternsWork")}
                />
            </RowGroup>
        </>
    );
}
