import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Frog } from "@/components/common/art/Frog";
import { Lily } from "@/components/common/art/Lily";
import { Button } from "@/components/common/buttons/Button";
import { Dialog } from "@/components/common/overlay/Dialog";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { MILESTONES, milestoneWords } from "@/domain/streak/milestones";
import { useIsLargeText } from "@/hooks/contexts";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { useCelebration } from "@/hooks/streak/useCelebration";

export function MilestoneDialog() {
    const { milestone, dismiss } = useCelebration();
    const isLargeText = useIsLargeText();
    const lilySize = useIsNarrow() ? 32 : 40;
    if (milestone === null) return null;

    const { title, message, hasNewLily } = milestoneWords(milestone);
    const best = Math.max(milestone.days, milestone.earlierBest);
    return (
        <Dialog
            title={title}
            message={message}
            art={
                <Animated.View
                    entering={ZoomIn.duration(600)}
                    style={styles.bloom}
                >
                    {hasNewLily ? (
                        <Lily size={isLargeText ? 64 : 160} />
                    ) : (
                        <Frog pose="good" size={isLargeText ? 48 : 112} />
                    )}
                </Animated.View>
            }
            onClose={dismiss}
        >
            <View style={styles.lilies} aria-hidden>
                {MILESTONES.map(days => (
                    <View key={days} style={styles.lily}>
                        <Lily size={lilySize} closed={days > best} />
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
