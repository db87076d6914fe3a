import { useNavigation } from "@react-navigation/native";
import { ActionTile } from "@/components/tabs/insights/patterns/page/ActionTile";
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
        <ActionTile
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
