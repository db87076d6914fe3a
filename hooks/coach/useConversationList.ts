import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import { listConversations } from "@/database/repositories/conversations";
import { conversations, messages } from "@/database/schema/records";
import { usePagedRecords } from "@/hooks/records/useRecords";

export function useConversationList() {
    /** Null while the search field is closed. */
    const [search, setSearch] = useState<string | null>(null);
    const words = useDeferredValue(search ?? "");
    const list = usePagedRecords({
        key: ["conversations", words],
        from: [conversations, messages],
        renews: useIsFocused(),
        keepPrevious: true,
        read: (db, page) => listConversations(db, page, words),
    });
    return { list, search, setSearch };
}
