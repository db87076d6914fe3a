import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { colors } from "@/constants/colors";
import {
    describeHealth,
    describeTracked,
} from "@/domain/patterns/report/listWording";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { useSettings } from "@/hooks/records/useSettings";

type Props = { patterns: Pattern[] };

/** The ways to the page of everything. Health has its own, so that many tags never bury it. */
export function EverythingRows({ patterns }: Props) {
    const navigation = useNavigation();
    const { healthLinked } = useSettings();
    const health = describeHealth(patterns);
    const withoutReadings = healthLinked
        ? { title: "Health values", detail: "No readings on your days yet" }
        : { title: "Link health data", detail: "Steps, sleep and heart rate" };
    return (
        <RowGroup>
            <Row
                icon="tag-multiple-outline"
                color={colors.sky}
                title="All you track"
                detail={describeTracked(patterns)}
                onPress={() => navigation.navigate("AllPatterns")}
            />
            <Row
                icon="heart-pulse"
                color={colors.rose}
                {...(health
                    ? { title: "Health values", detail: health }
                    : withoutReadings)}
                onPress={() =>
                    health
                        ? navigation.navigate("AllPatterns", { kind: "health" })
                        : navigation.navigate("HealthLink")
                }
            />
        </RowGroup>
    );
}
