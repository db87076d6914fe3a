import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Frog, FROG_ASPECT } from "@/components/common/art/Frog";
import { Card } from "@/components/common/card/Card";
import { Icon } from "@/components/common/icon/Icon";
import { DrawnLater } from "@/components/common/states/DrawnLater";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";

const TITLE = "Come back to the room";
const DETAIL = "5-4-3-2-1 grounding · about 3 min";
const FROG_SIZE = 46;

export function GroundingCard() {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    return (
        <Card
            label={`${TITLE}, ${DETAIL}`}
            onPress={() => navigation.navigate("Grounding")}
            style={styles.card}
        >
            {!isLargeText && (
                <View style={styles.frog}>
                    <DrawnLater>
                        <Frog pose="calm" size={FROG_SIZE} />
                    </DrawnLater>
                </View>
            )}
            <View style={styles.words}>
                <Text variant="strong">{TITLE}</Text>
                <Text variant="small" soft>
                    {DETAIL}
                </Text>
            </View>
            <Icon name="chevron-right" color={colors.textSoft} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
    frog: { width: FROG_SIZE, height: FROG_SIZE * FROG_ASPECT },
    words: { flex: 1 },
});
