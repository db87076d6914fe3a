import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { colors } from "@/constants/colors";
import { radius } from "@/constants/layout";
import type { Mood } from "@/domain/entities/moodEntry";

type Props = {
    mood: Mood | undefined;
    hasOthers?: boolean;
    isToday: boolean;
    size: number;
};

/** A day's face, or an empty circle for a day with no check-in. */
export function DayMark({ mood, hasOthers, isToday, size }: Props) {
    if (mood) return <MoodFace mood={mood} size={size} />;
    return (
        <View
            style={[
                styles.blank,
                isToday && styles.waiting,
                { width: size * 0.7, height: size * 0.7, margin: size * 0.15 },
            ]}
        >
            {hasOthers && <View style={styles.dot} />}
        </View>
    );
}

const styles = StyleSheet.create({
    dot: {
        width: 7,
        height: 7,
        borderRadius: radius.round,
        backgroundColor: colors.textSoft,
    },
    blank: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
        backgroundColor: colors.raised,
    },
    waiting: {
        borderWidth: 2,
        borderStyle: "dashed",
        borderColor: colors.mint,
        backgroundColor: "transparent",
    },
});
