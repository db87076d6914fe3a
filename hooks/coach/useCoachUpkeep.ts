import { useEffect } from "react";
import { condenseConversations } from "@/actions/coach/condenseConversations";
import { useActionContext } from "@/hooks/contexts";
import { useNow } from "@/hooks/dates/useNow";

/** Brings the coach's memory up to date. A failure is not reported, since it runs again each minute. */
export function useCoachUpkeep() {
    const context = useActionContext();
    const now = useNow();

    useEffect(() => {
        condenseConversations(context).catch(() => {});
    }, [context, now]);
}
