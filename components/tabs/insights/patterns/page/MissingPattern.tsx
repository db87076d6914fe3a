import { useNavigation } from "@react-navigation/native";
import { Scene } from "@/components/common/art/Scene";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { tagLabel } from "@/domain/entities/activityTag";
import { findOpen } from "@/domain/experiments/plan";
import { describeWithheld } from "@/domain/experiments/wording";
import { useExperiments } from "@/hooks/experiments/useExperiments";

/** In place of a pattern whose tag is in an experiment, or whose records have gone. */
export function MissingPattern({ id }: { id: string }) {
    const navigation = useNavigation();
    return (
        <LoadedPage query={useExperiments()}>
            {({ all }) => {
                const open = findOpen(all);
                return open?.tag.id === id ? (
                    <Screen header={<PageHeader title={tagLabel(open.tag)} />}>
                        <EmptyState
                            art={<Scene name="beingTested" />}
                            title="You're testing this"
                            message={describeWithheld(open.tag)}
                            action={{
                                label: "See the experiment",
                                onPress: () =>
                                    navigation.navigate("Experiment", {
                                        id: open.experiment.id,
                                    }),
                            }}
                        />
                    </Screen>
                ) : (
                    <Screen header={<PageHeader />}>
                        <EmptyState
                            art={<Scene name="nothingToCompare" />}
                            title="Nothing to compare"
                            message="The records behind this pattern have been removed."
                        />
                    </Screen>
                );
            }}
        </LoadedPage>
    );
}
