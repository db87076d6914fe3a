import { PageHeader } from "@/components/common/header/PageHeader";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Screen } from "@/components/common/screen/Screen";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { Text } from "@/components/common/text/Text";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { PracticeCard } from "@/components/tabs/tools/cbt/parts/PracticeCard";
import { AboutProgramme } from "@/components/tabs/tools/cbt/programme/AboutProgramme";
import { ProgrammeCover } from "@/components/tabs/tools/cbt/programme/ProgrammeCover";
import { ProgressLine } from "@/components/tabs/tools/cbt/programme/ProgressLine";
import { SessionRow } from "@/components/tabs/tools/cbt/programme/SessionRow";
import { StartButton } from "@/components/tabs/tools/cbt/programme/StartButton";
import { CurrentWindow } from "@/components/tabs/tools/cbt/sleep/CurrentWindow";
import { SleepRows } from "@/components/tabs/tools/cbt/sleep/SleepRows";
import { programmeColors } from "@/constants/programmeColors";
import { programmeOf } from "@/domain/cbt/content/catalogue";
import { progressOf } from "@/domain/cbt/progress";
import { useProgrammePage } from "@/hooks/cbt/useProgress";
import { useAccess } from "@/hooks/pro/useAccess";
import type { ScreenProps } from "@/navigation/routes";

export function ProgrammeScreen({ route }: ScreenProps<"Programme">) {
    const programme = programmeOf(route.params.programId);
    const color = programmeColors[programme.id];
    const access = useAccess();
    const query = useProgrammePage(programme.id);

    return (
        <LoadedPage title={programme.title} query={query}>
            {({ tallies, practice, sleep, hasSleepRecords }) => {
                const progress = progressOf(programme, tallies, access);
                const isAtLimit = progress.upNext?.isLocked;
                return (
                    <Screen
                        header={<PageHeader title={programme.title} />}
                        footer={
                            progress.upNext && (
                                <>
                                    <StartButton progress={progress.upNext} />
                                    {isAtLimit && <CalmShortcuts />}
                                </>
                            )
                        }
                    >
                        <ProgrammeCover rounded id={programme.id} />
                        <Text variant="heading">{programme.theme}</Text>
                        <ProgressLine progress={progress} />
                        <PracticeCard practice={practice} color={color} />
                        <CurrentWindow plan={sleep} />
                        {programme.id === "insomnia" && (
                            <SleepRows hasRecords={hasSleepRecords} />
                        )}
                        <RowGroup title="Sessions">
                            {progress.sessions.map(session => (
                                <SessionRow
                                    key={session.sessionId}
                                    progress={session}
                                    color={color}
                                />
                            ))}
                        </RowGroup>
                        <AboutProgramme programme={programme} />
                        {!isAtLimit && <CalmShortcuts />}
                    </Screen>
                );
            }}
        </LoadedPage>
    );
}
