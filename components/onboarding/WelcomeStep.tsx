import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { FactList } from "@/components/common/card/FactList";
import { Screen } from "@/components/common/screen/Screen";
import { Text } from "@/components/common/text/Text";
import { CrisisHelpButton } from "@/components/crisis/CrisisHelpButton";
import { Pond } from "@/components/tabs/home/pond/Pond";
import { colors } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";
import { useTextScale } from "@/hooks/contexts";

type Props = { onNext: () => void };

export const DISCLAIMER = {
    title: "Self-help, not medical care",
    detail: "In a crisis, call emergency services or a licensed professional. Ask a doctor before any medical decision.",
};

const PROMISES = [
    {
        icon: "cellphone-lock",
        color: colors.mint,
        title: "Your journal lives on this phone",
        detail: "No sign-up, no ads, no tracking.",
    },
    {
        icon: "hand-heart",
        color: colors.rose,
        ...DISCLAIMER,
    },
] as const;

/**
 * "I understand" scrolls with the page, so it is never reached before the
 * disclaimer. Crisis help floats above the page, so it is always in view.
 */
export function WelcomeStep({ onNext }: Props) {
    const navigation = useNavigation();
    const { top } = useSafeAreaInsets();
    const textScale = useTextScale();
    return (
        <Screen
            fullBleed
            header={
                <View style={[styles.help, { top: top + spacing.sm }]}>
                    <CrisisHelpButton
                        onPress={() => navigation.navigate("Crisis")}
                    />
                </View>
            }
        >
            <Pond
                pose="good"
                fireflies={12}
                lilies={2}
                roomBelow={410 * textScale}
                headroom={sizes.touch + spacing.sm}
            />
            <View style={styles.page}>
                <View>
                    <Text variant="display" role="heading" center>
                        Moonpond
                    </Text>
                    <Text soft center>
                        A quiet place to notice how you are.
                    </Text>
                </View>
                <FactList facts={PROMISES} />
                <View style={styles.actions}>
                    <Button label="I understand" onPress={onNext} />
                    <View style={styles.links}>
                        <TextButton
                            small
                            label="Import or restore"
                            color={colors.textSoft}
                            onPress={() => navigation.navigate("Import")}
                        />
                        <TextButton
                            small
                            label="Privacy"
                            color={colors.textSoft}
                            onPress={() => navigation.navigate("Privacy")}
                        />
                    </View>
                </View>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    help: {
        position: "absolute",
        zIndex: 1,
        left: spacing.gap,
        paddingHorizontal: spacing.card,
        borderRadius: radius.round,
        backgroundColor: colors.raised,
    },
    page: { flexGrow: 1, gap: spacing.card, paddingHorizontal: spacing.gutter },
    actions: { marginTop: "auto", marginBottom: -spacing.gap },
    links: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-evenly",
        columnGap: spacing.gap,
        marginTop: spacing.xs,
    },
});
