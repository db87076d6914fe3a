import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { BREATHING_WORDS } from "@/data/tools/breathingWords";
import {
    type BreathingKind,
    formatRhythm,
    RHYTHMS,
} from "@/domain/tools/breathing";
import { useIsLargeText } from "@/hooks/contexts";
import { useTextRoom } from "@/hooks/layout/useTextRoom";
import { BreathingEmblem } from "./BreathingEmblem";

type Props = { kind: BreathingKind };

const WIDTH_FOR_LARGER_NAMES = 360;

export function BreathingCard({ kind }: Props) {
    const navigation = useNavigation();
    const isTile = !useIsLargeText();
    const isTight = useTextRoom() < WIDTH_FOR_LARGER_NAMES && isTile;
    const { name, knownAs } = BREATHING_WORDS[kind];
    const counts = [knownAs ?? [], formatRhythm(RHYTHMS[kind])]
        .flat()
        .join(" ");
    return (
        <Card
            label={`${name}, ${counts} breathing`}
            onPress={() => navigation.navigate("Breathing", { kind })}
            style={isTile ? styles.tile : styles.row}
        >
            <BreathingEmblem kind={kind} />
            <View style={styles.words}>
                <Text
                    variant={isTight ? "smallStrong" : "strong"}
                    center={isTile}
                    style={isTile && styles.name}
                >
                    {name}
                </Text>
                <Text variant="caption" soft center={isTile}>
                    {counts}
                </Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, alignItems: "center", paddingHorizontal: 0 },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
    name: { paddingHorizontal: 2 },
    words: { flexShrink: 1, gap: 2 },
});
