import { useNavigation } from "@react-navigation/native";
import { colors } from "@/constants/colors";
import { breathingDeclinedAfter } from "@/database/repositories/toolSessions";
import { useAction } from "@/hooks/actions/useAction";
import { OfferCard } from "./OfferCard";

type Props = { checkInId: string };

export function BreathingOffer({ checkInId }: Props) {
    const navigation = useNavigation();
    const declining = useAction(({ db }) =>
        breathingDeclinedAfter.write(db, checkInId)
    );
    return (
        <OfferCard
            icon="weather-windy"
            color={colors.sky}
            title="A minute of breathing?"
            detail="Only if you feel like it."
            onPress={() =>
                navigation.navigate("Breathing", {
                    kind: "coherent",
                    minutes: 1,
                })
            }
            onDismiss={declining.run}
        />
    );
}
