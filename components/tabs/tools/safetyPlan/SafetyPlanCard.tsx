import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Stones from "@/assets/covers/safety-plan.svg";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { CoverDrawing } from "@/components/tabs/tools/CoverDrawing";
import { spacing } from "@/constants/layout";
import { PLAN_NAME } from "@/data/tools/safetyPlanWords";
import { useIsLargeText } from "@/hooks/contexts";

const DETAIL = "Your safety plan, for the hardest days";

export function SafetyPlanCard() {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    return (
        <Card
            label={`${PLAN_NAME}, ${DETAIL}`}
            onPress={() => navigation.navigate("SafetyPlan")}
            style={styles.card}
        >
            {!isLargeText && (
                <View style={styles.picture}>
                    <CoverDrawing drawing={Stones} fills />
                </View>
            )}
            <View style={styles.words}>
                <Text variant="strong">{PLAN_NAME}</Text>
                <Text variant="caption" soft>
                    {DETAIL}
                </Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", gap: 0, padding: 0, overflow: "hidden" },
    picture: { width: "49%", minHeight: 84 },
    words: { flex: 1, justifyContent: "center", gap: 2, padding: spacing.gap },
});
