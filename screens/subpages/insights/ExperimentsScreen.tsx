import { Scene } from "@/components/common/art/Scene";
import { PageHeader } from "@/components/common/header/PageHeader";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { Text } from "@/components/common/text/Text";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { ProPrompt } from "@/components/pro/ProPrompt";
import { ExperimentRow } from "@/components/tabs/insights/experiments/ExperimentRow";
import { HabitChoices } from "@/components/tabs/insights/experiments/HabitChoices";
import { LOCKED_WORDS } from "@/components/tabs/insights/experiments/lockedWords";
import { obstacleTo } from "@/domain/experiments/offer";
import { hasEnded, type TaggedExperiment } from "@/domain/experiments/plan";
import { useExperiments } from "@/hooks/experiments/useExperiments";
import { useAccess } from "@/hooks/pro/useAccess";

const rowsOf = (list: TaggedExperiment[]) =>
    list.map(each => <ExperimentRow key={each.experiment.id} {...each} />);

/** The open experiment and the past ones, which stay readable without Pro, and the way to a new one. */
export function ExperimentsScreen() {
    const hasPro = useAccess().can("experiments");
    return (
        <LoadedPage title="Experiments" query={useExperiments()}>
            {facts => {
                const open = facts.all.filter(
                    each => !hasEnded(each.experiment)
                );
                const past = facts.all.filter(each =>
                    hasEnded(each.experiment)
                );
                const obstacle = obstacleTo(facts);
                const isFree = open.length === 0;
                const next = !hasPro ? (
                    <ProPrompt {...LOCKED_WORDS} />
                ) : obstacle ? (
                    <EmptyState
                        art={<Scene name="noExperiment" />}
                        {...obstacle}
                    />
                ) : (
                    <HabitChoices facts={facts} />
                );
                return (
                    <Screen
                        header={<PageHeader title="Experiments" />}
                        footer={
                            isFree && (!hasPro || obstacle) && <CalmShortcuts />
                        }
                    >
                        {facts.all.length === 0 && hasPro && !obstacle && (
                            <Text soft>
                                Find out whether one small habit lifts your day.
                                It takes six weeks, and chance picks the days.
                            </Text>
                        )}
                        {!isFree && (
                            <RowGroup title="Now">{rowsOf(open)}</RowGroup>
                        )}
                        {past.length > 0 && (
                            <RowGroup title="Past experiments">
                                {rowsOf(past)}
                            </RowGroup>
                        )}
                        {isFree && next}
                    </Screen>
                );
            }}
        </LoadedPage>
    );
}
