import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Frog } from "@/components/common/art/Frog";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Icon } from "@/components/common/icon/Icon";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { callsForNextStep } from "@/domain/nextStep/nextStep";
import { sympathyFor } from "@/domain/nextStep/nextStepWording";
import { useIsLargeText } from "@/hooks/contexts";
import { useNow } from "@/hooks/dates/useNow";
import { useNextStep } from "@/hooks/nextStep/useNextStep";
import { useNextStepSetting } from "@/hooks/nextStep/useNextStepSetting";
import { toast } from "@/hooks/toast/toast";
import { useNextStepStore } from "@/stores/nextStepStore";
import { NextStepChoices } from "./NextStepChoices";

const close = () => useNextStepStore.setState({ checkInId: null });

/** Home's offer after a low or awful check-in. Any answer ends it. */
export function NextStepSheet() {
    const checkInId = useNextStepStore(state => state.checkInId);
    return checkInId && <Offer key={checkInId} checkInId={checkInId} />;
}

function Offer({ checkInId }: { checkInId: string }) {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const now = useNow();
    const offer = useNextStep(checkInId);
    const setting = useNextStepSetting(() =>
        toast("Turned off. You can turn it on again in Settings.")
    );
    // While it waited, the check-in may have been changed or deleted, or grown old.
    if (!offer?.checkIn || !callsForNextStep(offer.checkIn, now)) return null;

    const header = (
        <View style={styles.header}>
            {!isLargeText && <Frog pose="calm" size={64} />}
            <View style={styles.words}>
                <View style={styles.saved}>
                    <Icon name="check" size={16} color={colors.mint} />
                    <Text variant="small" soft maxScale={1.5}>
                        Check-in saved
                    </Text>
                </View>
                <Text variant="heading" role="heading" maxScale={1.5}>
                    {sympathyFor(offer.checkIn, offer.showsRisk)}
                    {"\n"}Want a hand?
                </Text>
            </View>
        </View>
    );
    const footer = (
        <View style={styles.footer}>
            <TextButton
                label="Crisis help"
                color={colors.rose}
                onPress={() => {
                    navigation.navigate("Crisis");
                    close();
                }}
            />
            <TextButton
                label="Not now"
                color={colors.textSoft}
                onPress={close}
            />
        </View>
    );

    return (
        <Sheet
            title="A next step"
            header={header}
            footer={footer}
            onClose={close}
        >
            <NextStepChoices offer={offer} how="push" onChosen={close} />
            <TextButton
                small
                label="Don't offer this again"
                color={colors.textSoft}
                style={styles.turnOff}
                onPress={() => {
                    setting.setIsOn(false);
                    close();
                }}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
    words: { flex: 1, minWidth: 0, gap: 2 },
    saved: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    turnOff: { alignSelf: "center", marginVertical: -spacing.xs },
    footer: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        paddingHorizontal: spacing.xs,
    },
});
