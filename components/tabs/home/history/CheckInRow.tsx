import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Icon } from "@/components/common/icon/Icon";
import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { FoundText } from "@/components/common/text/FoundText";
import { TagNames } from "@/components/common/text/TagNames";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { deleteCheckIn } from "@/database/repositories/moodEntries";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import {
    describeFeelings,
    describeMoodAndFeelings,
} from "@/domain/feelings/feelingWording";
import { excerptOf } from "@/domain/text/search";
import { useCheckInWords } from "@/hooks/checkIn/useCheckInWords";
import { useTags } from "@/hooks/tags/useTags";
import { toast } from "@/hooks/toast/toast";
import { MARK_SIZE, TimelineRow } from "./TimelineRow";

type Props = { checkIn: MoodEntry; search: string };

const ICON_SIZE = 19;

/** A tap on the card edits the check-in. */
export function CheckInRow({ checkIn, search }: Props) {
    const { id, mood, intensity, feelings } = checkIn;
    const navigation = useNavigation();
    // This is an id and not a flag, because a list may reuse this row for another
    // check-in.
    const [deletingId, setDeletingId] = useState<string | null>(null);
    const { time, tags, ownTags } = useCheckInWords(checkIn, useTags().data);
    const name = time ? `${mood} check-in at ${time}` : `${mood} check-in`;
    const note =
        checkIn.note && search ? excerptOf(checkIn.note, search) : checkIn.note;
    const strength = intensity === null ? "" : `Intensity ${intensity}`;

    return (
        <>
            <TimelineRow
                mark={<MoodFace mood={mood} size={MARK_SIZE} />}
                time={time}
                spoken={[
                    `Edit ${name}`,
                    describeFeelings(feelings),
                    strength,
                    tags,
                    note,
                ]}
                onPress={() => navigation.navigate("EditCheckIn", { id })}
                corner={
                    <IconButton
                        icon="trash-can-outline"
                        size={ICON_SIZE}
                        color={colors.notChosen}
                        label={`Delete ${name}`}
                        onPress={() => setDeletingId(id)}
                    />
                }
            >
                <View style={styles.top}>
                    <FoundText
                        variant="strong"
                        text={describeMoodAndFeelings(checkIn)}
                        search={search}
                        style={styles.title}
                    />
                    <Icon
                        name="pencil-outline"
                        size={ICON_SIZE}
                        color={colors.notChosen}
                    />
                </View>
                {note ? (
                    <FoundText
                        variant="small"
                        soft
                        text={note}
                        search={search}
                    />
                ) : null}
                {(strength !== "" || tags !== "") && (
                    <View style={styles.facts}>
                        {tags !== "" && (
                            <Text
                                variant="captionStrong"
                                soft
                                style={styles.tags}
                            >
                                <TagNames tags={ownTags} variant="caption" />
                            </Text>
                        )}
                        {strength !== "" && (
                            <Text variant="caption" soft>
                                {strength}
                            </Text>
                        )}
                    </View>
                )}
            </TimelineRow>
            {deletingId === id && (
                <DeleteDialog
                    title="Delete this check-in?"
                    message={`Your ${name} can't be brought back.`}
                    action={({ db }) => deleteCheckIn(db, id)}
                    onDeleted={() => toast("Check-in deleted")}
                    onClose={() => setDeletingId(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // The margin leaves room for the delete button.
    top: { flexDirection: "row", gap: spacing.xs, marginRight: 34 },
    title: { flex: 1 },
    facts: {
        flexDirection: "row",
        flexWrap: "wrap",
        columnGap: spacing.sm,
        marginTop: 2,
    },
    tags: { maxWidth: "100%" },
});
