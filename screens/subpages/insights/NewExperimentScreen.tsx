import { readExperiments } from "@/actions/experiments/readExperiments";
import { Scene } from "@/components/common/art/Scene";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { LockedPage } from "@/components/pro/LockedPage";
import { ExperimentSetUp } from "@/components/tabs/insights/experiments/ExperimentSetUp";
import { LOCKED_WORDS } from "@/components/tabs/insights/experiments/lockedWords";
import { findTagFor, obstacleTo } from "@/domain/experiments/offer";
import { useToday } from "@/hooks/contexts";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useAccess } from "@/hooks/pro/useAccess";
import { useReadOnce } from "@/hooks/records/useRecords";
import type { ScreenProps } from "@/navigation/routes";

const TITLE = "New experiment";

export function NewExperimentScreen({ route }: ScreenProps<"NewExperiment">) {
    const today = useToday();
    const goBack = useGoBack();
    const query = useReadOnce("experiments", db => readExperiments(db, today));
    if (!useAccess().can("experiments"))
        return <LockedPage pageTitle={TITLE} {...LOCKED_WORDS} />;

    return (
        <LoadedPage title={TITLE} query={query}>
            {facts => {
                const { habit } = route.params;
                const chosen = findTagFor(habit, facts.tags) ?? habit;
                const obstacle = obstacleTo(facts, chosen);
                if (!obstacle) return <ExperimentSetUp habit={chosen} />;
                return (
                    <Screen
                        header={<PageHeader title={TITLE} />}
                        footer={<CalmShortcuts />}
                    >
                        <EmptyState
                            art={<Scene name="noExperiment" />}
                            {...obstacle}
                            action={{ label: "Go back", onPress: goBack }}
                        />
                    </Screen>
                );
            }}
        </LoadedPage>
    );
}
