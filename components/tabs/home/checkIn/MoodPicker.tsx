import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Text } from "@/components/common/text/Text";
import { colors, moodColors, tint } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { type Mood, MOODS } from "@/domain/entities/moodEntry";
import { capitalise } from "@/domain/text/wording";

type Props = {
    label?: string;
    chosen: readonly (Mood | undefined)[];
    onPress: (mood: Mood) => void;
    /** Several may be chosen at once. */
    multiple?: boolean;
    small?: boolean;
};

/** The five faces, grey until they are chosen. */
export function MoodPicker({
    label = "Mood",
    chosen,
    onPress,
    multiple,
    small,
}: Props) {
    return (
        <View
            role={multiple ? "group" : "radiogroup"}
            aria-label={label}
            style={styles.moods}
        >
            {MOODS.map(mood => {
                const isChosen = chosen.includes(mood);
                const color = moodColors[mood];
                return (
                    <Touchable
                        repeats
                        key={mood}
                        label={capitalise(mood)}
                        role={multiple ? "checkbox" : "radio"}
                        aria-checked={isChosen}
                        onPress={() => onPress(mood)}
                        style={[
                            styles.mood,
                            small && styles.small,
                            isChosen && {
                                borderColor: color,
                                backgroundColor: tint(color),
                            },
                        ]}
                    >
                        <MoodFace
                            mood={mood}
                            size={small ? 30 : 46}
                            grey={!isChosen}
                        />
                        <Text
                            variant={isChosen ? "smallStrong" : "smallMedium"}
                            soft={!isChosen}
                            maxScale={1.2}
                        >
                            {capitalise(mood)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    moods: { flexDirection: "row", gap: 6 },
    mood: {
        flex: 1,
        alignItems: "center",
        gap: 2,
        paddingVertical: 6,
        borderRadius: radius.button,
        borderWidth: 2,
        borderColor: colors.card,
        backgroundColor: colors.card,
    },
    small: {
        gap: 0,
        paddingVertical: spacing.xs,
        borderRadius: radius.control,
    },
});
