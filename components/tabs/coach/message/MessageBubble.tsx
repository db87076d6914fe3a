import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import type { Message } from "@/domain/entities/message";
import { CoachBubble } from "./CoachBubble";
import { ReplyText } from "./ReplyText";

type Props = { message: Message; onChoose: (message: Message) => void };

export const MessageBubble = memo(function MessageBubble({
    message,
    onChoose,
}: Props) {
    return message.role === "assistant" ? (
        <CoachBubble onMore={() => onChoose(message)}>
            <ReplyText markdown={message.text} />
        </CoachBubble>
    ) : (
        <View style={styles.own}>
            <Text selectable>{message.text}</Text>
        </View>
    );
});

const styles = StyleSheet.create({
    own: {
        alignSelf: "flex-end",
        maxWidth: "86%",
        paddingHorizontal: 14,
        paddingVertical: spacing.gap,
        borderRadius: radius.button,
        borderBottomRightRadius: spacing.xs,
        backgroundColor: colors.water,
    },
});
