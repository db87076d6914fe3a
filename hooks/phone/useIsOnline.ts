import { useQuery } from "@tanstack/react-query";
import { useDeferredValue, useEffect } from "react";
import { canReachRelay } from "@/actions/coach/canReachRelay";
import { useServices } from "@/hooks/contexts";
import { useIsVisible } from "@/hooks/navigation/useIsVisible";

/** Android's events can stick at offline, and a failed sign-in sends none. */
const RECHECK_MS = 4000;

/** Whether the AI can be reached. It asks only while the screen is in view. */
export function useIsOnline(): boolean {
    const { network, account } = useServices();
    // Deferred, because the first check starts Firebase, which the screen need not wait for.
    const isVisible = useDeferredValue(useIsVisible(), false);
    const { data, refetch } = useQuery({
        queryKey: ["isOnline"],
        queryFn: () => canReachRelay({ network, account }),
        enabled: isVisible,
        initialData: true,
        staleTime: 0,
        refetchInterval: ({ state }) => !state.data && RECHECK_MS,
    });

    useEffect(() => {
        if (isVisible) return network.onChange(() => void refetch());
    }, [isVisible, network, refetch]);

    return data;
}
