import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { colors } from "@/constants/colors";
import { testedOf } from "@/domain/patterns/finding";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { formatR } from "@/domain/patterns/report/patternWording";
import { checksTitle } from "@/domain/patterns/report/reasoning";
import { countOf } from "@/domain/text/wording";

type Props = { pattern: Pattern };

const FEW_DAYS: Partial<Record<number, string>> = {
    1: "See that day",
    2: "See both days",
};

/** Leads from a pattern's page to its checks and its days. */
export function FurtherRows({ pattern: { subject, lead } }: Props) {
    const navigation = useNavigation();
    const { id } = subject;
    const days = lead.daysWith ?? lead.n;
    const isTested = testedOf(lead) !== null;
    if (days === 0) return null;
    return (
        <RowGroup>
            {formatR(lead) !== null && (
                <Row
                    icon={isTested ? "check-decagram" : "chart-scatter-plot"}
                    color={isTested ? colors.mint : colors.textSoft}
                    title={checksTitle(lead)}
                    detail={
                        isTested
                            ? "The checks, and how big it is"
                            : "How close the link is"
                    }
                    onPress={() => navigation.navigate("PatternChecks", { id })}
                />
            )}
            <Row
                icon="calendar-month"
                color={colors.sky}
                title={FEW_DAYS[days] ?? `See all ${countOf(days, "day")}`}
                onPress={() => navigation.navigate("PatternDays", { id })}
            />
        </RowGroup>
    );
}
