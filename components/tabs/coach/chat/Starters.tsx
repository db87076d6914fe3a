import {
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
} from "react-native";
import { Scene } from "@/components/common/art/Scene";
import { MoodFace } from "@/components/common/art/MoodFace";
import { SpeechBubble } from "@/components/common/art/SpeechBubble";
import { Chip } from "@/components/common/chip/Chip";
import { spacing } from "@/constants/layout";
import { COACH_STARTERS } from "@/data/coachStarters";
import { useIsLargeText } from "@/hooks/contexts";

type Props = {
    isOnline: boolean;
    hasCard: boolean;
    /** Without this, the frog is shown and no starters are offered. */
    onChoose?: (text: string) => void;
};

const SHORT_SCREEN = 700;

export function Starters({ isOnline, hasCard, onChoose }: Props) {
    const isShort = useWindowDimensions().height < SHORT_SCREEN;
    const isLargeText = useIsLargeText();
    const isCramped = isLargeText || isShort;
    // The card and the message box then leave no room for the frog.
    if (hasCard && isLargeText && isShort)
        return <View style={styles.content} />;

    const invitation = hasCard
        ? "Add a few words, or just send it."
        : "Start anywhere you like.";
    return (
        <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.content}
        >
            <View style={styles.frog}>
                <SpeechBubble
                    words={
                        isOnline
                            ? invitation
                            : "I'll be here when you're back online."
                    }
                />
                {isCramped ? (
                    <MoodFace mood="good" size={48} />
                ) : (
                    <Scene name={hasCard ? "newChatAboutRecord" : "newChat"} />
                )}
            </View>
            {onChoose && (
                <View style={styles.starters}>
                    {COACH_STARTERS.map(({ text, ...chip }) => (
                        <Chip
                            key={text}
                            onPress={() => onChoose(text)}
                            {...chip}
                        />
                    ))}
                </View>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: "center", gap: spacing.card },
    frog: { alignItems: "center" },
    starters: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
        gap: spacing.sm,
    },
});
