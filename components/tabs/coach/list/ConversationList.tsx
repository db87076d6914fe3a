import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import type { ConversationPreview } from "../../../../database/repositories/conversations";
import { ConversationMenu } from "../menu/ConversationMenu";
import { ConversationCard } from "./ConversationCard";

type Props = {
    conversations: ConversationPreview[];
    header: ReactElement | null;
    onEndReached: () => void;
};

export function ConversationList({
    conversations,
    header,
    onEndReached,
}: Props) {
    const [chosen, setChosen] = useState<ConversationPreview | null>(null);
    return (
        <>
            <FlashList
                data={conversations}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => (
                    <ConversationCard
                        conversation={item}
                        onMore={() => setChosen(item)}
                    />
                )}
                ListHeaderComponent={header}
                onEndReached={onEndReached}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                onScrollBeginDrag={Keyboard.dismiss}
                showsVerticalScrollIndicator={false}
            />
            {chosen && (
                <ConversationMenu
                    conversation={chosen}
                    onClose={() => setChosen(null)}
                />
            )}
        </>
    );
}
