import { useNavigation } from "@react-navigation/native";
import { colors } from "@/constants/colors";
import { useBreathingOffer } from "@/hooks/tools/useBreathingOffer";
import { OfferCard } from "./OfferCard";

export function BreathingOffer() {
    const navigation = useNavigation();
    const offer = useBreathingOffer();
    if (!offer) return null;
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
            onDismiss={offer.dismiss}
        />
    );
}
