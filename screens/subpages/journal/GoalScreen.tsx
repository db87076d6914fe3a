import { useState } from "react";
import { Scene } from "@/components/common/art/Scene";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { GoalPage } from "@/components/tabs/journal/goals/GoalPage";
import { useGoal } from "@/hooks/goals/useGoals";
import type { ScreenProps } from "@/navigation/routes";

const WEEKS_AT_A_TIME = 13;

export function GoalScreen({ route }: ScreenProps<"Goal">) {
    const [weekCount, setWeekCount] = useState(WEEKS_AT_A_TIME);
    return (
        <LoadedPage query={useGoal(route.params.id, weekCount)}>
            {progress =>
                progress ? (
                    <GoalPage
                        {...progress}
                        onShowEarlier={() =>
                            setWeekCount(weekCount + WEEKS_AT_A_TIME)
                        }
                    />
                ) : (
                    <Screen header={<PageHeader />}>
                        <EmptyState
                            art={<Scene name="deleted" />}
                            title="This goal has been deleted"
                        />
                    </Screen>
                )
            }
        </LoadedPage>
    );
}
