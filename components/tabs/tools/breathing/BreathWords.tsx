import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { PHASE_CUES, phaseHint } from "@/data/tools/breathingWords";
import type { BreathingChoice } from "@/database/repositories/toolSessions";
import type { Breath } from "@/domain/tools/breathing";
import { formatSeconds } from "@/domain/tools/formatSeconds";
import { useTextStyle } from "@/hooks/layout/useTextStyle";

type Props = {
    choice: BreathingChoice;
    /** Null while nothing is being counted. */
    breath: Breath | null;
    secondsLeft: number;
};

function wordsFor({ choice, breath, secondsLeft }: Props) {
    if (breath)
        return [
            PHASE_CUES[breath.phase],
            `${phaseHint(choice.kind, breath.phase)}\u00A0·\u00A0${breath.left}`,
        ];
    return secondsLeft > 0
        ? ["Paused", "You'll pick up with a fresh breath"]
        : ["All done", "Breathe in your own time"];
}

export function BreathWords(props: Props) {
    const [cue, hint] = wordsFor(props);
    const { lineHeight } = useTextStyle("body");
    return (
        <View style={styles.words}>
            <Text variant="display" center>
                {cue}
            </Text>
            {/* Room for two lines, so that the circle keeps its size between phases. */}
            <Text
                soft
                center
                style={[styles.count, { minHeight: 2 * lineHeight }]}
            >
                {hint}
            </Text>
            <Text
                variant="small"
                soft
                center
                role="timer"
                style={[styles.count, styles.left]}
            >
                {formatSeconds(props.secondsLeft)} left
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    words: { gap: spacing.xs },
    count: { fontVariant: ["tabular-nums"] },
    left: { marginTop: spacing.gap },
});
