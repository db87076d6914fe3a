import { Scene } from "@/components/common/art/Scene";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { PlanPage } from "@/components/tabs/insights/experiments/PlanPage";
import { ResultPage } from "@/components/tabs/insights/experiments/ResultPage";
import { resultOf } from "@/domain/experiments/verdict";
import { useExperiment } from "@/hooks/experiments/useExperiments";
import type { ScreenProps } from "@/navigation/routes";

export function ExperimentScreen({ route }: ScreenProps<"Experiment">) {
    return (
        <LoadedPage title="Experiment" query={useExperiment(route.params.id)}>
            {page => {
                if (!page)
                    return (
                        <Screen header={<PageHeader title="Experiment" />}>
                            <EmptyState
                                art={<Scene name="deleted" />}
                                title="This experiment is gone"
                            />
                        </Screen>
                    );
                const { plan, moods } = page.experiment;
                return moods ? (
                    <ResultPage page={page} result={resultOf(plan, moods)} />
                ) : (
                    <PlanPage page={page} />
                );
            }}
        </LoadedPage>
    );
}
