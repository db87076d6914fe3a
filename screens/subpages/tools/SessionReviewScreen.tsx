import type { PastAttempt } from "@/actions/cbt/readPastAttempt";
import { Scene } from "@/components/common/art/Scene";
import { Notice } from "@/components/common/card/Notice";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Loaded } from "@/components/common/states/Loaded";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { StartButton } from "@/components/tabs/tools/cbt/programme/StartButton";
import { AttemptPager } from "@/components/tabs/tools/cbt/review/AttemptPager";
import { DeleteAnswersButton } from "@/components/tabs/tools/cbt/review/DeleteAnswersButton";
import { Transcript } from "@/components/tabs/tools/cbt/review/Transcript";
import { colors } from "@/constants/colors";
import { programmeColors } from "@/constants/programmeColors";
import { findProgramme, sessionOf } from "@/domain/cbt/content/catalogue";
import { isSessionLocked } from "@/domain/cbt/progress";
import { usePastAttempts } from "@/hooks/cbt/usePastAttempts";
import { useProgress } from "@/hooks/cbt/useProgress";
import { useAccess } from "@/hooks/pro/useAccess";
import type { ScreenProps } from "@/navigation/routes";

export function SessionReviewScreen({
    route: { params },
}: ScreenProps<"SessionReview">) {
    const { query, show } = usePastAttempts(params);
    const access = useAccess();
    const progressIn = useProgress().data;

    // An attempt that is opened by its id names its session only once it is read.
    const key = "sessionId" in params ? params : query.data?.attempt;
    const isLocked = key !== undefined && isSessionLocked(key, access);
    const programme = key && findProgramme(key.programId);
    const progress =
        programme &&
        progressIn?.(programme).sessions.find(
            each => each.sessionId === key.sessionId
        );

    function review(past: PastAttempt) {
        const { id, programId, sessionId } = past.attempt;
        return (
            <>
                <AttemptPager
                    past={past}
                    onChange={age => show({ programId, sessionId, age })}
                />
                {isLocked && (
                    <Notice
                        icon="lock-outline"
                        color={colors.moon}
                        message="This session is part of Pro. Anything you wrote in it stays yours to read."
                    />
                )}
                <Transcript
                    key={id}
                    past={past}
                    isLocked={isLocked}
                    color={programmeColors[past.sheet.programme.id]}
                />
            </>
        );
    }

    return (
        <Screen
            header={
                <PageHeader
                    title={key && sessionOf(key).title}
                    right={
                        query.data && <DeleteAnswersButton past={query.data} />
                    }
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
                    past ? (
                        review(past)
                    ) : (
                        <EmptyState
                            art={<Scene name="noAnswers" />}
                            title="No answers to show"
                            message="They may have been deleted."
                        />
                    )
                }
            </Loaded>
        </Screen>
    );
}
