import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { FROG_ASPECT } from "@/components/common/art/Frog";
import { LivingFrog } from "@/components/common/art/LivingFrog";
import { DrawnLater } from "@/components/common/states/DrawnLater";
import { Text } from "@/components/common/text/Text";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { colors, tint } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import type { CoachAvailability } from "@/hooks/coach/useCoachAvailability";
import { useIsLargeText } from "@/hooks/contexts";
import { PAUSED_WORDS } from "./pausedWords";

type Props = Pick<CoachAvailability, "state">;

const FROG_SIZE = 68;
const WORDS = {
    ready: {
        title: "What's on your mind?",
        message: "An AI to think things through with, at any hour.",
    },
    ...PAUSED_WORDS,
};

export function CoachWelcome({ state }: Props) {
    const isLargeText = useIsLargeText();
    const { title, message } = WORDS[state];
    return (
        <View style={styles.welcome}>
            <LinearGradient
                colors={[tint(colors.mint, 0.22), tint(colors.sky, 0.1)]}
                start={{ x: 0, y: 1 }}
                end={{ x: 1, y: 0 }}
                style={styles.scene}
            >
                {!isLargeText && (
                    <View style={styles.frog}>
                        <DrawnLater>
                            <LivingFrog
                                pose={state === "ready" ? "good" : "calm"}
                                size={FROG_SIZE}
                            />
                        </DrawnLater>
                    </View>
                )}
                <View style={styles.words}>
                    <Text variant="heading">{title}</Text>
                    <Text variant="small" soft maxScale={1.4}>
                        {message}
                    </Text>
                </View>
            </LinearGradient>
            {state !== "ready" && <CalmShortcuts />}
        </View>
    );
}

const styles = StyleSheet.create({
    welcome: { gap: spacing.gap, paddingBottom: spacing.gap },
    scene: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.card,
        padding: spacing.card,
        borderRadius: radius.card,
    },
    frog: { width: FROG_SIZE, height: FROG_SIZE * FROG_ASPECT },
    words: { flex: 1, gap: spacing.xs },
});
