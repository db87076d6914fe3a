import { useNavigation } from "@react-navigation/native";
import { Scene } from "@/components/common/art/Scene";
import { TalkAboutThis } from "@/components/ai/TalkAboutThis";
import { Button } from "@/components/common/buttons/Button";
import { IconButton } from "@/components/common/buttons/IconButton";
import { FigureTiles } from "@/components/common/card/FigureTiles";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Loaded } from "@/components/common/states/Loaded";
import { formatWeek } from "@/domain/dates/format";
import { type LocalDate, weekOf } from "@/domain/dates/localDate";
import type { WeeklyReport } from "@/domain/entities/weeklyReport";
import { useToday } from "@/hooks/contexts";
import { useWeek } from "@/hooks/reports/useWeeks";
import { DaysCard } from "./DaysCard";
import { ReportHeading } from "./ReportHeading";
import { WeekGoals } from "./WeekGoals";
import { WeekHealth } from "./WeekHealth";
import { WeekSteps } from "./WeekSteps";
import { WeekStreakCard } from "./WeekStreakCard";
import { WeekTags } from "./WeekTags";

type Props = {
    weekStart: LocalDate;
    onStep: (weekStart: LocalDate) => void;
};

const formatRhythm = (report: WeeklyReport) => [
    {
        count: report.journalCount,
        one: "journal entry",
        many: "journal entries",
    },
    { count: report.toolCount, one: "tool used", many: "tools used" },
    { count: report.cbtCompleted, one: "CBT session" },
];

export function ReportPage({ weekStart, onStep }: Props) {
    const navigation = useNavigation();
    const query = useWeek(weekStart);
    const dates = formatWeek(weekOf(weekStart), useToday());
    const question = query.data?.story.question;
    const toAllReports = {
        label: "All reports",
        onPress: () =>
            navigation.navigate("WeeklyReports", undefined, { pop: true }),
    };

    return (
        <Screen
            header={
                <PageHeader
                    title={dates}
                    right={
                        <IconButton
                            icon="format-list-bulleted"
                            {...toAllReports}
                        />
                    }
                />
            }
            footer={
                question ? (
                    <Button
                        label="Reflect on this week"
                        tone="secondary"
                        onPress={() =>
                            navigation.navigate("JournalEditor", {
                                type: "reflection",
                                prompt: question,
                            })
                        }
                    />
                ) : null
            }
        >
            <Loaded query={query}>
                {week =>
                    week ? (
                        <>
                            <ReportHeading
                                report={week.report}
                                story={week.story}
                                daysBefore={week.daysBefore}
                            />
                            <DaysCard weekStart={weekStart} days={week.days} />
                            <WeekGoals goals={week.goals} />
                            <WeekTags
                                bestTags={week.bestTags}
                                hardestTags={week.hardestTags}
                            />
                            <TalkAboutThis
                                about={{ kind: "report", id: weekStart }}
                            />
                            <FigureTiles figures={formatRhythm(week.report)} />
                            <WeekStreakCard
                                streak={week.streak}
                                endedOn={week.report.streak}
                            />
                            <WeekHealth health={week.health} />
                            <WeekSteps
                                earlier={week.earlier}
                                later={week.later}
                                onStep={onStep}
                            />
                        </>
                    ) : (
                        <EmptyState
                            art={<Scene name="noReport" />}
                            title="No report for this week"
                            message="A week gets one when it has ended and has a check-in."
                            action={toAllReports}
                        />
                    )
                }
            </Loaded>
        </Screen>
    );
}
