import { useIsFocused } from "@react-navigation/native";
import { createContext, type ReactNode, use, useState } from "react";
import { usePreloadedTabs } from "@/hooks/navigation/usePreloadedTabs";

type Props = { children: ReactNode };

const PreloadedContext = createContext<readonly string[]>([]);

/**
 * Surrounds the tab navigator. The navigator's own `preload` draws a tab in one
 * piece, and a tap would have to wait for it.
 */
export function PreloadedTabs({ children }: Props) {
    return (
        <PreloadedContext value={usePreloadedTabs()}>
            {children}
        </PreloadedContext>
    );
}

/** Draws a tab from the time that it is preloaded or first visited. */
export function LazyTab({ name, children }: Props & { name: string }) {
    const isFocused = useIsFocused();
    const [wasVisited, setWasVisited] = useState(isFocused);
    if (isFocused && !wasVisited) setWasVisited(true);
    const isPreloaded = use(PreloadedContext).includes(name);
    return (wasVisited || isPreloaded) && children;
}
