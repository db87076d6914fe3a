import { type ReactNode, useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { HeaderBar } from "@/components/common/header/HeaderBar";
import { Icon } from "@/components/common/icon/Icon";
import { Screen } from "@/components/common/screen/Screen";
import { Text } from "@/components/common/text/Text";
import { ClearOfToasts } from "@/components/common/toast/ClearOfToasts";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { CRISIS_REGIONS } from "@/data/crisisRegions";
import { useCrisisRegion } from "@/hooks/crisis/useCrisisRegion";
import { useStartQuietHours } from "@/hooks/crisis/useQuietHours";
import { useReach } from "@/hooks/crisis/useReach";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { ByHandDialog } from "./ByHandDialog";
import { CountrySheet } from "./CountrySheet";
import { RegionNumbers } from "./RegionNumbers";
import { WorldNumbers } from "./WorldNumbers";

type Props = {
    /** Someone may be hurt or in danger right now. */
    isUrgent?: boolean;
    onClose: () => void;
    /** Stands below the numbers. */
    children?: ReactNode;
    footer?: ReactNode;
};

/** The full-screen crisis card. It needs no database, navigator or connection. */
export function CrisisCard({ isUrgent, onClose, footer, children }: Props) {
    const { reach, byHand } = useReach();
    const { regionCode, chooseRegion } = useCrisisRegion();
    const [isChoosing, setIsChoosing] = useState(false);
    const region = CRISIS_REGIONS.find(({ code }) => code === regionCode);
    // On the smallest phones the numbers need the picture's room to stay in view.
    const isCramped = useIsNarrow();
    // It can open while the user is typing.
    useEffect(() => Keyboard.dismiss(), []);
    useStartQuietHours();

    return (
        <Screen header={<HeaderBar close onBack={onClose} />} footer={footer}>
            <View style={styles.opening}>
                {!isCramped && (
                    <Icon name="hand-heart" size={64} color={colors.rose} />
                )}
                <Text variant="title" role="heading" center maxScale={1}>
                    {isUrgent
                        ? "Please call for help now"
                        : "You don't have to carry this alone"}
                </Text>
                <Text soft center maxScale={1.3}>
                    If you or someone else is in danger, call emergency services
                    now. A licensed professional can help too.
                </Text>
            </View>
            <ClearOfToasts style={styles.numbers}>
                {region ? (
                    <RegionNumbers region={region} onReach={reach} />
                ) : (
                    <WorldNumbers onReach={reach} />
                )}
            </ClearOfToasts>
            <View style={styles.country}>
                {region && (
                    <Text variant="small" soft center>
                        Numbers for {region.name}
                    </Text>
                )}
                <TextButton
                    small
                    label={region ? "Change" : "Choose your country"}
                    spokenLabel={region && "Change country"}
                    onPress={() => setIsChoosing(true)}
                />
            </View>
            {children}
            {isChoosing && (
                <CountrySheet
                    chosen={region?.code}
                    onChoose={chooseRegion}
                    onClose={() => setIsChoosing(false)}
                />
            )}
            <ByHandDialog {...byHand} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    opening: {
        alignItems: "center",
        gap: spacing.gap,
        marginBottom: spacing.sm,
    },
    numbers: { gap: spacing.gap },
    country: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "center",
        columnGap: spacing.sm,
    },
});
