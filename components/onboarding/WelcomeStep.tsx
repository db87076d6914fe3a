import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { FactList } from "@/components/common/card/FactList";
import { Screen } from "@/components/common/screen/Screen";
import { Text } from "@/components/common/text/Text";
import { Pond } from "@/components/tabs/home/pond/Pond";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

type Props = { onNext: () => void };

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
        title: "Self-help, not medical care",
        detail: "In a crisis, call emergency services or a licensed professional. Ask a doctor before any medical decision.",
    },
] as const;

/** The button scrolls with the page, so it is never reached before the disclaimer. */
export function WelcomeStep({ onNext }: Props) {
    const navigation = useNavigation();
    return (
        <Screen fullBleed>
            <Pond
                pose="good"
                fireflies={12}
                lilies={2}
                roomBelow={410}
                headroom={spacing.section}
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
                        <TextButton
                            small
                            label="Crisis help"
                            color={colors.rose}
                            onPress={() => navigation.navigate("Crisis")}
                        />
                    </View>
                </View>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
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
