import { type ReactElement, useState } from "react";
import { TabList } from "@/components/common/rows/TabList";
import { ConversationMenu } from "@/components/tabs/coach/menu/ConversationMenu";
import type { ConversationPreview } from "@/database/repositories/conversations";
import { ConversationCard } from "./ConversationCard";

type Props = {
    conversations: ConversationPreview[];
    search: string;
    header: ReactElement | null;
    onEndReached: () => void;
};

export function ConversationList({
    conversations,
    search,
    header,
    onEndReached,
}: Props) {
    const [chosen, setChosen] = useState<ConversationPreview | null>(null);
    return (
        <>
            <TabList
                filter={search}
                data={conversations}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => (
                    <ConversationCard conversation={item} onMore={setChosen} />
                )}
                ListHeaderComponent={header}
                onEndReached={onEndReached}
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
