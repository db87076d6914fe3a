import { useEffect } from "react";
import { condenseConversations } from "@/actions/coach/condenseConversations";
import { failAbandonedMessages } from "@/database/repositories/messages";
import { useActionContext } from "@/hooks/contexts";
import { useNow } from "@/hooks/dates/useNow";
import { useReplyStore } from "@/stores/replyStore";

/** Neither job reports a failure: each runs again later. */
export function useCoachUpkeep() {
    const context = useActionContext();
    const now = useNow();

    useEffect(() => {
        const attempted = Object.keys(useReplyStore.getState().attempts);
        failAbandonedMessages(context.db, attempted).catch(() => {});
    }, [context]);

    useEffect(() => {
        condenseConversations(context).catch(() => {});
    }, [context, now]);
}
