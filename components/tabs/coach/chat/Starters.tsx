import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../../../../constants/layout";
import { COACH_STARTERS } from "../../../../data/coachStarters";
import { FrogOnPad } from "../../../common/art/FrogOnPad";
import { SpeechBubble } from "../../../common/art/SpeechBubble";
import { Chip } from "../../../common/chip/Chip";

type Props = {
    /** Without it, only the frog shows. */
    onChoose?: (text: string) => void;
};

export function Starters({ onChoose }: Props) {
    return (
        <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.content}
        >
            <View style={styles.frog}>
                <SpeechBubble words="Start anywhere you like." />
                <FrogOnPad pose="good" />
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
    content: { flexGrow: 1, justifyContent: "center", gap: spacing.section },
    frog: { alignItems: "center" },
    starters: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
        gap: spacing.sm,
    },
});
