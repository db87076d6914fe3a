import { Notice } from "@/components/common/card/Notice";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { Loaded } from "@/components/common/states/Loaded";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { StartButton } from "@/components/tabs/tools/cbt/programme/StartButton";
import { AttemptPager } from "@/components/tabs/tools/cbt/review/AttemptPager";
import { DeleteAnswersButton } from "@/components/tabs/tools/cbt/review/DeleteAnswersButton";
import { Transcript } from "@/components/tabs/tools/cbt/review/Transcript";
import { colors } from "@/constants/colors";
import { programmeColors } from "@/constants/programmeColors";
import { programmeOf, sessionOf } from "@/domain/cbt/content/catalogue";
import { isSessionLocked } from "@/domain/cbt/progress";
import { usePastAttempts } from "@/hooks/cbt/usePastAttempts";
import { useProgress } from "@/hooks/cbt/useProgress";
import { useAccess } from "@/hooks/pro/useAccess";
import type { ScreenProps } from "@/navigation/routes";

export function SessionReviewScreen({
    route: { params: key },
}: ScreenProps<"SessionReview">) {
    const programme = programmeOf(key.programId);
    const { query, show } = usePastAttempts(key);
    const isLocked = isSessionLocked(key, useAccess());
    const progress = useProgress()
        .data?.(programme)
        .sessions.find(each => each.sessionId === key.sessionId);
    const shown = query.data?.attempt;

    return (
        <Screen
            header={
                <PageHeader
                    title={sessionOf(key).title}
                    right={shown && <DeleteAnswersButton attempt={shown} />}
                />
            }
            footer={
                <>
                    {progress && <StartButton progress={progress} />}
                    {isLocked && <CalmShortcuts />}
                </>
            }
        >
            <Loaded query={query}>
                {past =>
                    past && (
                        <>
                            <AttemptPager past={past} onChange={show} />
                            {isLocked && (
                                <Notice
                                    icon="lock-outline"
                                    color={colors.moon}
                                    message="This session is part of Pro. Anything you wrote in it stays yours to read."
                                />
                            )}
                            <Transcript
                                past={past}
                                isLocked={isLocked}
                                color={programmeColors[programme.id]}
                            />
                        </>
                    )
                }
            </Loaded>
        </Screen>
    );
}
