import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { colors, moodColors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { capitalise } from "@/domain/text/wording";
import { useCheckInWords } from "@/hooks/checkIn/useCheckInWords";
import { useIsLargeText } from "@/hooks/contexts";
import { useTags } from "@/hooks/tags/useTags";
import { DeleteCheckInDialog } from "./DeleteCheckInDialog";

type Props = { checkIn: MoodEntry };

export function CheckInCard({ checkIn }: Props) {
    const { id, mood, intensity, note } = checkIn;
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const [deletingId, setDeletingId] = useState<string | null>(null);
    const { time, tags } = useCheckInWords(checkIn, useTags().data);
    const name = time ? `${mood} check-in at ${time}` : `${mood} check-in`;
    const facts = (
        <View style={styles.facts}>
            {time !== "" && (
                <Text variant="small" soft>
                    {time}
                </Text>
            )}
            {intensity !== null && (
                <Text variant="small" soft>
                    Intensity {intensity}
                </Text>
            )}
        </View>
    );

    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <MoodFace mood={mood} size={44} />
                <View style={styles.words}>
                    <Text variant="strong" color={moodColors[mood]}>
                        {capitalise(mood)}
                    </Text>
                    {!isLargeText && facts}
                </View>
                <IconButton
                    icon="pencil-outline"
                    size={22}
                    color={colors.textSoft}
                    label={`Edit ${name}`}
                    onPress={() => navigation.navigate("EditCheckIn", { id })}
                />
                <IconButton
                    icon="trash-can-outline"
                    size={22}
                    color={colors.textSoft}
                    label={`Delete ${name}`}
                    onPress={() => setDeletingId(id)}
                />
            </View>
            {isLargeText && facts}
            {tags !== "" && (
                <Text variant="smallMedium" soft>
                    {tags}
                </Text>
            )}
            {note ? <Text>{note}</Text> : null}
            {deletingId === id && (
                <DeleteCheckInDialog
                    id={id}
                    name={name}
                    onClose={() => setDeletingId(null)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs, paddingVertical: spacing.gap },
    header: {
        flexDirection: "row",
        alignItems: "center",
        marginRight: -spacing.gap,
    },
    facts: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.gap },
    words: { flex: 1, marginLeft: spacing.gap },
});
