import { useNavigation } from "@react-navigation/native";
import { NextStepTile } from "@/components/tabs/insights/patterns/page/NextStepTile";
import { colors } from "@/constants/colors";
import {
    useExperiments,
    useMayOfferExperiment,
} from "@/hooks/experiments/useExperiments";

type Props = { tagId: string };

export function TestItTile({ tagId }: Props) {
    const navigation = useNavigation();
    const tag = useExperiments().data?.tags.find(({ id }) => id === tagId);
    const mayOffer = useMayOfferExperiment(tag);
    if (!tag || tag.archived || !mayOffer) return null;
    return (
        <NextStepTile
            icon="flask"
            color={colors.sky}
            title="Put it to the test"
            detail="Does it lift your day?"
            onPress={() =>
                navigation.navigate("NewExperiment", {
                    habit: { id: tag.id, name: tag.name },
                })
            }
        />
    );
}
