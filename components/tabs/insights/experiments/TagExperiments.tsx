import { RowGroup } from "@/components/common/rows/RowGroup";
import { useExperiments } from "@/hooks/experiments/useExperiments";
import { ExperimentRow } from "./ExperimentRow";

type Props = { tagId: string };

/** On a tag's page: its open experiment and its verdicts. */
export function TagExperiments({ tagId }: Props) {
    const { data } = useExperiments();
    const shown = data?.all.filter(
        ({ experiment }) => experiment.tagId === tagId && !experiment.stoppedOn
    );
    if (!shown?.length) return null;
    return (
        <RowGroup
            title={shown.length > 1 ? "Your experiments" : "Your experiment"}
        >
            {shown.map(each => (
                <ExperimentRow
                    key={each.experiment.id}
                    isOnTagsPage
                    {...each}
                />
            ))}
        </RowGroup>
    );
}
