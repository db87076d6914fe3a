import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Card } from "@/components/common/card/Card";
import { Pill } from "@/components/common/chip/Pill";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import type { ConversationPreview } from "@/database/repositories/conversations";
import { messagePreview } from "@/domain/coach/messagePreview";
import { formatRelativeDay } from "@/domain/dates/format";
import { toLocalDate } from "@/domain/dates/localDate";
import { useToday } from "@/hooks/contexts";

type Props = {
    conversation: ConversationPreview;
    onMore: (conversation: ConversationPreview) => void;
};

export const ConversationCard = memo(function ConversationCard({
    conversation,
    onMore,
}: Props) {
    const navigation = useNavigation();
    const { id, title, lastMessage, lastMessageAt } = conversation;
    const day = formatRelativeDay(
        lastMessage?.localDate ?? toLocalDate(new Date(lastMessageAt)),
        useToday()
    );
    const preview = lastMessage ? messagePreview(lastMessage) : "";
    const flag = lastMessage?.status === "failed" ? "No reply" : null;

    return (
        <View style={styles.row}>
            <Card
                label={[title, day, flag, preview].filter(Boolean).join(", ")}
                onPress={() => navigation.navigate("Chat", { id })}
                style={styles.card}
            >
                <Text variant="strong" numberOfLines={2} style={styles.title}>
                    {title}
                </Text>
                <Text variant="small" soft numberOfLines={2}>
                    {preview}
                </Text>
                <View style={styles.foot}>
                    <Text variant="captionStrong" color={colors.sky}>
                        {day}
                    </Text>
                    {flag !== null && <Pill label={flag} color={colors.rose} />}
                </View>
            </Card>
            <View style={styles.more}>
                <IconButton
                    icon="dots-horizontal"
                    label={`Options for ${title}`}
                    color={colors.textSoft}
                    onPress={() => onMore(conversation)}
                />
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    row: { paddingBottom: spacing.gap },
    card: { gap: spacing.xs },
    title: { marginRight: sizes.touch - spacing.sm },
    foot: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        gap: spacing.sm,
        marginTop: spacing.xs,
    },
    more: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
