import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState, useTransition } from "react";
import { holdQuietJobs, whenQuiet } from "@/hooks/records/whenQuiet";
import type { TabRoutes } from "@/navigation/routes";
import { useIsVisible } from "./useIsVisible";
import { useReadTabsAhead } from "./useReadTabsAhead";

const TABS: (keyof TabRoutes)[] = [
    "Home",
    "Coach",
    "Journal",
    "Tools",
    "Insights",
];

/**
 * The tabs to draw before they are visited. Reading is cheap, so it comes first,
 * for all of them. Then they are added one at a time, each in a transition, which
 * gives way to any tap.
 */
export function usePreloadedTabs() {
    const cache = useQueryClient();
    const isVisible = useIsVisible();
    const readTabsAhead = useReadTabsAhead();
    const [tabs, setTabs] = useState(TABS.slice(0, 1));
    const [isDrawing, startDrawing] = useTransition();

    const addTab = useEffectEvent(async () => {
        await readTabsAhead();
        startDrawing(() => setTabs(TABS.slice(0, tabs.length + 1)));
    });
    useEffect(() => {
        if (isDrawing) return holdQuietJobs();
        if (isVisible && tabs.length < TABS.length)
            return whenQuiet(cache, () => void addTab());
    }, [cache, isDrawing, isVisible, tabs]);

    return tabs;
}
