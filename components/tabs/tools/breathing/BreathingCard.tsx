import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../../constants/layout";
import { BREATHING_WORDS } from "../../../../data/tools/breathingWords";
import {
    type BreathingKind,
    countsOf,
    RHYTHMS,
} from "../../../../domain/tools/breathing";
import { useIsLargeText } from "../../../../hooks/app/contexts";
import { Card } from "../../../common/card/Card";
import { Text } from "../../../common/text/Text";
import { BreathingEmblem } from "./BreathingEmblem";

type Props = { kind: BreathingKind };

export function BreathingCard({ kind }: Props) {
    const navigation = useNavigation();
    const isTile = !useIsLargeText();
    const { name } = BREATHING_WORDS[kind];
    const counts = countsOf(RHYTHMS[kind]);
    return (
        <Card
            label={`${name} breathing, ${counts}`}
            onPress={() => navigation.navigate("Breathing", { kind })}
            style={isTile ? styles.tile : styles.row}
        >
            <BreathingEmblem kind={kind} />
            <View style={styles.words}>
                <Text variant="strong" center={isTile}>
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
    words: { flexShrink: 1, gap: 2 },
});
