import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Card } from "@/components/common/card/Card";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { SegmentedControl } from "@/components/common/segmented/SegmentedControl";
import { Text } from "@/components/common/text/Text";
import { moodColors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { MOODS } from "@/domain/entities/moodEntry";
import type { Scale, WrittenMood } from "@/domain/import/diary";
import {
    describeScale,
    endsOf,
    isOnScale,
    moodOnScale,
    rangeOf,
    reversed,
    scaleChoices,
} from "@/domain/import/scale";
import { sumOf } from "@/domain/lists/sumOf";
import { capitalise, countOf } from "@/domain/text/wording";

type Props = {
    moods: WrittenMood[];
    proposal: Scale;
    scale: Scale;
    onChange: (scale: Scale) => void;
};

const QUESTION = "Which scale did you use?";

/** One question for all the numbers, with the face that each of them will get. */
export function ScaleQuestion({ moods, proposal, scale, onChange }: Props) {
    const { low, high } = endsOf(scale);
    return (
        <View style={styles.question}>
            <Text variant="strong">{QUESTION}</Text>
            <ChipGroup single label={QUESTION}>
                {scaleChoices(moods, proposal).map(choice => (
                    <Chip
                        single
                        key={describeScale(choice)}
                        label={describeScale(choice)}
                        selected={
                            describeScale(choice) === describeScale(scale)
                        }
                        onPress={() =>
                            onChange(
                                scale.best === high ? choice : reversed(choice)
                            )
                        }
                    />
                ))}
            </ChipGroup>
            <SegmentedControl
                label="The best end of the scale"
                options={[high, low].map(end => ({
                    value: end,
                    label: `${describeScale({ worst: end, best: end })} is best`,
                }))}
                value={scale.best}
                onChange={best =>
                    onChange(best === scale.best ? scale : reversed(scale))
                }
            />
            <Card>
                {MOODS.map(mood => {
                    const numbers = moods.filter(
                        ({ value }) =>
                            isOnScale(value, scale) &&
                            moodOnScale(value, scale) === mood
                    );
                    const range = rangeOf(numbers);
                    return (
                        <View accessible key={mood} style={styles.band}>
                            <MoodFace mood={mood} size={36} grey={!range} />
                            <View style={styles.words}>
                                <Text
                                    variant="strong"
                                    color={moodColors[mood]}
                                    style={styles.mood}
                                >
                                    {capitalise(mood)}
                                </Text>
                                <Text variant="strong" style={styles.range}>
                                    {range && describeScale(range)}
                                </Text>
                                <Text variant="small" soft>
                                    {range
                                        ? countOf(
                                              sumOf(
                                                  numbers,
                                                  ({ count }) => count
                                              ),
                                              "check-in"
                                          )
                                        : "None"}
                                </Text>
                            </View>
                        </View>
                    );
                })}
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    question: { gap: spacing.gap, paddingVertical: spacing.gap },
    band: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
    words: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        columnGap: spacing.sm,
    },
    mood: { minWidth: 48 },
    range: { flexGrow: 1 },
});
