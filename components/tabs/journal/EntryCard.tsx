import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Pill } from "@/components/common/chip/Pill";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { journalTypes } from "@/constants/journalTypes";
import { radius, spacing } from "@/constants/layout";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import { excerptOf } from "@/domain/text/search";

type Props = {
    entry: Pick<JournalEntry, "id" | "type" | "title" | "body">;
    /** Its day, or that it is a draft. */
    caption: string;
    insight?: string | null;
    isUnsaved?: boolean;
};

export const EntryCard = memo(function EntryCard({
    entry,
    caption,
    insight,
    isUnsaved,
}: Props) {
    const navigation = useNavigation();
    const { label, color } = journalTypes[entry.type];
    const excerpt = excerptOf(entry.body);

    return (
        <Card
            label={[
                entry.title,
                label,
                caption,
                excerpt,
                insight && "Has an AI insight",
            ]
                .filter(Boolean)
                .join(". ")}
            onPress={() =>
                navigation.navigate("JournalEditor", { id: entry.id })
            }
            style={[styles.card, isUnsaved && styles.unsaved]}
        >
            <View style={styles.top}>
                <Pill label={label} color={color} />
                <Text variant="caption" soft>
                    {caption}
                </Text>
            </View>
            {entry.title ? (
                <Text variant="heading" numberOfLines={3} maxScale={1.6}>
                    {entry.title}
                </Text>
            ) : null}
            {excerpt ? (
                <Text soft numberOfLines={entry.title ? 2 : 3}>
                    {excerpt}
                </Text>
            ) : null}
            {insight ? (
                <View style={styles.insight}>
                    <View style={styles.mark}>
                        <Icon name="creation" size={18} color={colors.moon} />
                        <Text
                            variant="captionStrong"
                            color={colors.moon}
                            maxScale={1.4}
                        >
                            AI
                        </Text>
                    </View>
                    <Text
                        variant="small"
                        numberOfLines={2}
                        style={styles.words}
                    >
                        {excerptOf(insight)}
                    </Text>
                </View>
            ) : null}
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { gap: 6, marginBottom: spacing.gap },
    unsaved: {
        borderWidth: 1,
        borderStyle: "dashed",
        borderColor: colors.notChosen,
    },
    top: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        gap: spacing.xs,
    },
    insight: {
        flexDirection: "row",
        alignItems: "center",
        gap: 10,
        marginTop: spacing.xs,
        padding: 10,
        borderRadius: radius.small,
        backgroundColor: colors.raised,
    },
    mark: { alignItems: "center" },
    words: { flex: 1 },
});
