import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Lily } from "@/components/common/art/Lily";
import { Button } from "@/components/common/buttons/Button";
import { Dialog } from "@/components/common/overlay/Dialog";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { MILESTONES } from "@/domain/streak/milestones";
import { useIsLargeText } from "@/hooks/contexts";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { useCelebration } from "@/hooks/streak/useCelebration";

export function MilestoneDialog() {
    const { milestone, dismiss } = useCelebration();
    const isLargeText = useIsLargeText();
    const lilySize = useIsNarrow() ? 32 : 40;
    if (milestone === null) return null;

    return (
        <Dialog
            title={`${milestone} days in a row`}
            message="A lily is in bloom. You kept showing up, whatever kind of day it was."
            art={
                <Animated.View
                    entering={ZoomIn.duration(600)}
                    style={styles.bloom}
                >
                    <Lily size={isLargeText ? 64 : 160} />
                </Animated.View>
            }
            onClose={dismiss}
        >
            <View style={styles.lilies} aria-hidden>
                {MILESTONES.map(days => (
                    <View key={days} style={styles.lily}>
                        <Lily size={lilySize} closed={days > milestone} />
                        <Text variant="caption" soft maxScale={1.4}>
                            {days}
                        </Text>
                    </View>
                ))}
            </View>
            <Button label="Back to the pond" onPress={dismiss} />
        </Dialog>
    );
}

const styles = StyleSheet.create({
    bloom: { marginVertical: spacing.card },
    lilies: { flexDirection: "row", marginVertical: spacing.sm },
    lily: { flex: 1, alignItems: "center", gap: spacing.xs },
});
