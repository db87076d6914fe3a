import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { colors } from "@/constants/colors";
import { tagLabel } from "@/domain/entities/activityTag";
import type { TaggedExperiment } from "@/domain/experiments/plan";
import { summarise } from "@/domain/experiments/resultWording";
import { useToday } from "@/hooks/contexts";
import { habitIcon } from "./habitIcon";

type Props = TaggedExperiment & {
    /** The page already names the tag. */ isOnTagsPage?: boolean;
};

export function ExperimentRow({ experiment, tag, isOnTagsPage }: Props) {
    const navigation = useNavigation();
    const { outcome, when } = summarise(experiment, tag, useToday());
    return (
        <Row
            icon={isOnTagsPage ? "flask" : habitIcon(tag)}
            color={colors.sky}
            title={isOnTagsPage ? outcome : tagLabel(tag)}
            detail={isOnTagsPage ? when : `${outcome}\n${when}`}
            onPress={() =>
                navigation.navigate("Experiment", { id: experiment.id })
            }
        />
    );
}
