import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { LongList } from "@/components/common/rows/LongList";
import { AiReminder } from "@/components/tabs/coach/message/AiReminder";
import { AwaitedReply } from "@/components/tabs/coach/message/AwaitedReply";
import { FailedNote } from "@/components/tabs/coach/message/FailedNote";
import { MessageBubble } from "@/components/tabs/coach/message/MessageBubble";
import { plainTextOf } from "@/components/tabs/coach/message/replyMarkdown";
import { spacing } from "@/constants/layout";
import type { ChatRow } from "@/domain/coach/chatRows";
import type { ReplyOffer } from "@/domain/coach/replyOffers";
import type { Message } from "@/domain/entities/message";
import { useFollowEnd } from "@/hooks/coach/useFollowEnd";
import { useAnnounce } from "@/hooks/phone/useAnnounce";

type Props = {
    rows: ChatRow[];
    offers: ReadonlyMap<string, ReplyOffer>;
    canRetry: boolean;
    onRetry: (message: Message) => void;
    onChoose: (message: Message) => void;
};

export function MessageList({
    rows,
    offers,
    canRetry,
    onRetry,
    onChoose,
}: Props) {
    const following = useFollowEnd<ChatRow>(
        rows.filter(row => row.message.role === "user").at(-1)?.message
            .createdAt
    );

    const latest = rows.at(-1)?.message;
    const [openedOn] = useState(latest?.id);
    const isNewReply = latest?.role === "assistant" && latest.id !== openedOn;
    useAnnounce(isNewReply ? plainTextOf(latest) : null);

    function draw(row: ChatRow) {
        const { message } = row;
        switch (row.kind) {
            case "reminder":
                return <AiReminder message={message} />;
            case "said":
                return (
                    <MessageBubble
                        message={message}
                        {...offers.get(message.id)}
                        onChoose={onChoose}
                    />
                );
            case "awaited":
                return <AwaitedReply messageId={message.id} />;
            case "failed":
                return (
                    <FailedNote
                        problem={row.problem}
                        reason={row.reason}
                        canRetry={canRetry}
                        onRetry={() => onRetry(message)}
                        onMore={() => onChoose(message)}
                    />
                );
        }
    }

    return (
        <LongList
            data={rows}
            keyExtractor={({ kind, message }) => `${kind} ${message.id}`}
            getItemType={({ kind, message }) => `${kind} ${message.role}`}
            renderItem={({ item }) => (
                <View testID="chat-row" style={styles.row}>
                    {draw(item)}
                </View>
            )}
            maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
            keyboardShouldPersistTaps="handled"
            // In a browser, "on-drag" takes the focus at any scroll, our own too.
            onScrollBeginDrag={Keyboard.dismiss}
            {...following}
        />
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: spacing.gap / 2 },
});
