import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AiReportSheet } from "@/components/ai/AiReportSheet";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Card } from "@/components/common/card/Card";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { useTalkAbout } from "@/hooks/coach/useTalkAbout";

type Props = { entryId: string; insight: string; isOutdated: boolean };

export function InsightCard({ entryId, insight, isOutdated }: Props) {
    const talkAbout = useTalkAbout();
    const [isReporting, setIsReporting] = useState(false);
    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <Icon name="creation" size={20} color={colors.moon} />
                <Text
                    variant="strong"
                    role="heading"
                    color={colors.moon}
                    style={styles.words}
                >
                    Insight, made by AI
                </Text>
            </View>
            {isOutdated && (
                <Text variant="smallMedium" color={colors.sky}>
                    This is about the earlier text, before your changes.
                </Text>
            )}
            <Text selectable soft={isOutdated}>
                {insight}
            </Text>
            <Text variant="caption" soft>
                It can be wrong, and it isn't therapy.
            </Text>
            <View style={styles.actions}>
                <TextButton
                    small
                    label="Talk about this insight"
                    icon="chat-processing-outline"
                    onPress={() => talkAbout({ kind: "insight", id: entryId })}
                />
                <TextButton
                    small
                    label="Report"
                    spokenLabel="Report this insight"
                    icon="flag-outline"
                    color={colors.textSoft}
                    onPress={() => setIsReporting(true)}
                />
            </View>
            {isReporting && (
                <AiReportSheet
                    kind="insight"
                    text={insight}
                    onClose={() => setIsReporting(false)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: spacing.sm, backgroundColor: colors.raised },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    words: { flex: 1 },
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
    },
});
