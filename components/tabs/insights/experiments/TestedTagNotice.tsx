import { useNavigation } from "@react-navigation/native";
import { Notice } from "@/components/common/card/Notice";
import { findOpen } from "@/domain/experiments/plan";
import { describeWithheld } from "@/domain/experiments/wording";
import { useExperiments } from "@/hooks/experiments/useExperiments";

/** Says why a list of patterns lacks the tag of the open experiment. */
export function TestedTagNotice() {
    const navigation = useNavigation();
    const open = findOpen(useExperiments().data?.all ?? []);
    if (!open) return null;
    const { id } = open.experiment;
    return (
        <Notice
            icon="flask"
            message={describeWithheld(open.tag)}
            action={{
                label: "See the experiment",
                onPress: () => navigation.navigate("Experiment", { id }),
            }}
        />
    );
}
