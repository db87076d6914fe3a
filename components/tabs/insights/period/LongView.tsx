import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { ExperimentsLink } from "@/components/tabs/insights/experiments/ExperimentsLink";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import { colors } from "@/constants/colors";
import { compareGroups } from "@/domain/insights/dayGroup";
import { describeCommonest } from "@/domain/insights/feelingsWording";
import { describeMonths } from "@/domain/insights/months";
import type { PeriodSummary } from "@/domain/insights/period";
import { leadingRhythm } from "@/domain/patterns/rhythms/rhythmWording";
import { useFeelingsIn, useLongView } from "@/hooks/insights/useLongView";
import { MixCard } from "./MixCard";
import { MonthBars } from "./MonthBars";

type Props = {
    period: PeriodSummary;
    /** The chart above is up to date and drawn. Reads here wait for that. */
    hasChart: boolean;
};

/** The foot of Insights: one more chart of the period, and the ways to rhythms, feelings and experiments. */
export function LongView({ period, hasChart }: Props) {
    const { length, months, loggedDays } = period;
    const navigation = useNavigation();
    const view = useLongView({ enabled: hasChart }).data;
    const feelings = useFeelingsIn(length, { enabled: hasChart }).data;
    // With All, the chart has told it already.
    const years = length === "all" ? null : view?.yearsStory;
    return (
        <>
            {loggedDays > 0 &&
                (months ? (
                    <TitledCard
                        title="Month by month"
                        sentence={describeMonths(months)}
                    >
                        <MonthBars months={months} />
                    </TitledCard>
                ) : (
                    <MixCard period={period} />
                ))}
            <ExperimentsLink>
                {years && (
                    <Row
                        icon="calendar-range"
                        title={years.title}
                        detail={compareGroups(years.one, years.other)}
                        onPress={() => navigation.navigate("Years")}
                    />
                )}
                {period.years && (
                    <Row
                        icon="calendar-range"
                        title="Year against year"
                        onPress={() => navigation.navigate("Years")}
                    />
                )}
                <Row
                    icon="waves"
                    color={colors.sky}
                    title="Rhythms"
                    detail={view && leadingRhythm(view.rhythms)}
                    onPress={() => navigation.navigate("Rhythms")}
                />
                <Row
                    icon="heart-outline"
                    color={colors.lilac}
                    title="Feelings"
                    detail={feelings && describeCommonest(feelings)?.short}
                    onPress={() => navigation.navigate("Feelings", { length })}
                />
            </ExperimentsLink>
        </>
    );
}
