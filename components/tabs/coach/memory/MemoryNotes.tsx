import { StyleSheet, View } from "react-native";
import { LivingFrog } from "@/components/common/art/LivingFrog";
import { SpeechBubble } from "@/components/common/art/SpeechBubble";
import { Card } from "@/components/common/card/Card";
import { Notice } from "@/components/common/card/Notice";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import { toLocalDate } from "@/domain/dates/localDate";
import { type CoachMemory, notesOf } from "@/domain/entities/coachMemory";
import { useToday } from "@/hooks/contexts";
import { useTextStyle } from "@/hooks/layout/useTextStyle";

type Props = { memory: CoachMemory; hasNotesToCome: boolean };

export function MemoryNotes({ memory, hasNotesToCome }: Props) {
    const day = formatDay(toLocalDate(new Date(memory.updatedAt)), useToday());
    const { lineHeight } = useTextStyle("body");
    return (
        <>
            <View style={styles.frog}>
                <SpeechBubble words="Here's what I remember." />
                <LivingFrog pose="good" size={84} />
            </View>
            <Card style={styles.notes}>
                {notesOf(memory).map((note, index) => (
                    <View key={index} style={styles.note}>
                        <View style={[styles.bullet, { height: lineHeight }]}>
                            <Icon name="circle-medium" color={colors.moon} />
                        </View>
                        <Text selectable style={styles.words}>
                            {note}
                        </Text>
                    </View>
                ))}
            </Card>
            {hasNotesToCome && (
                <Notice
                    icon="timer-sand"
                    message="Notes on your latest conversation are on the way. Clearing the memory stops those too."
                />
            )}
            <Text variant="small" soft center>
                Written by AI on {keepDatesWhole(day)}, so it may have things
                wrong. These notes are kept on this phone and sent with each
                message.
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    frog: { alignItems: "center", gap: spacing.xs },
    notes: { gap: spacing.gap },
    note: { flexDirection: "row", gap: spacing.xs },
    bullet: { justifyContent: "center" },
    words: { flex: 1 },
});
