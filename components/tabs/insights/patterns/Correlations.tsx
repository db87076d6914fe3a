import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SectionIntro } from "@/components/tabs/insights/SectionIntro";
import { colors } from "@/constants/colors";
import { isInUse, type Pattern } from "@/domain/patterns/report/patternReport";
import { R_NOTE } from "@/domain/patterns/report/patternWording";
import { useSettings } from "@/hooks/records/useSettings";
import { CorrelationRow } from "./CorrelationRow";

type Props = { patterns: Pattern[] };

/** A list longer than this shows its first few, and the rest on their own page. */
const FULL_LIST = 16;
const FIRST_FEW = 8;

export function Correlations({ patterns }: Props) {
    const navigation = useNavigation();
    const { healthLinked } = useSettings();
    const inUse = patterns.filter(isInUse);
    const shown = inUse.length > FULL_LIST ? inUse.slice(0, FIRST_FEW) : inUse;
    return (
        <>
            <SectionIntro title="Every tag and health value" note={R_NOTE} />
            <RowGroup>
                {shown.map(pattern => (
                    <CorrelationRow
                        key={pattern.subject.id}
                        pattern={pattern}
                    />
                ))}
                {shown.length < patterns.length && (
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
