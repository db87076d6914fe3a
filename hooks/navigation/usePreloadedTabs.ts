import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { whenQuiet } from "@/hooks/records/whenQuiet";
import { useIsVisible } from "./useIsVisible";

/** Gets the other tabs ready while the user rests on Home, and stops when they move on. */
export function usePreloadedTabs({
    state,
    navigation,
}: Pick<BottomTabBarProps, "state" | "navigation">) {
    const cache = useQueryClient();
    const isOnHome = useIsVisible() && state.index === 0;

    const listJobs = useEffectEvent(() =>
        state.routes
            .slice(1)
            .filter(({ key }) => !state.preloadedRouteKeys.includes(key))
            .map(route => () => navigation.preload(route.name))
    );
    useEffect(() => {
        if (isOnHome) return whenQuiet(cache, listJobs());
    }, [cache, isOnHome]);
}
