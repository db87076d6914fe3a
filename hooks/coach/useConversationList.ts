import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import type { Queries } from "@/database/database";
import type { Page } from "@/database/page";
import { listConversations } from "@/database/repositories/conversations";
import { conversations, messages } from "@/database/schema/records";
import { usePagedRecords } from "@/hooks/records/useRecords";

export const conversationsRead = (words: string) => ({
    key: ["conversations", words],
    from: [conversations, messages],
    read: (db: Queries, page: Page) => listConversations(db, page, words),
});

export function useConversationList() {
    /** Null while the search field is closed. */
    const [search, setSearch] = useState<string | null>(null);
    const words = useDeferredValue(search ?? "");
    const list = usePagedRecords({
        ...conversationsRead(words),
        renews: useIsFocused(),
        keepPrevious: true,
    });
    return { list, search, setSearch };
}
