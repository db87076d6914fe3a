import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AiReportSheet } from "@/components/ai/AiReportSheet";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Card } from "@/components/common/card/Card";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

type Props = { insight: string; isOutdated: boolean };

export function InsightCard({ insight, isOutdated }: Props) {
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
            <View style={styles.row}>
                <Text variant="caption" soft style={styles.words}>
                    It can be wrong, and it isn't therapy.
                </Text>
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
});
