import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_400Regular_Italic } from "@expo-google-fonts/figtree/400Regular_Italic";
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { Figtree_700Bold_Italic } from "@expo-google-fonts/figtree/700Bold_Italic";
import { ShantellSans_600SemiBold } from "@expo-google-fonts/shantell-sans/600SemiBold";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { Cover } from "@/components/common/screen/Cover";
import { ToastHost } from "@/components/common/toast/ToastHost";
import { DatabaseContext, StartOverContext } from "@/hooks/contexts";
import { UnopenedScreen } from "@/screens/gates/UnopenedScreen";
import { useOpenDatabase } from "./useOpenDatabase";

type Props = { children: ReactNode };

const FONTS = {
    Figtree_400Regular,
    Figtree_400Regular_Italic,
    Figtree_500Medium,
    Figtree_700Bold,
    Figtree_700Bold_Italic,
    ShantellSans_600SemiBold,
};

/** Covers the app while the database opens. The fonts load at the same time. */
export function DatabaseGate({ children }: Props) {
    const { state, retry, startOver } = useOpenDatabase();
    const [hasFonts, fontError] = useFonts(FONTS);

    if (state.status === "opening" || !(hasFonts || fontError))
        return <Cover />;
    if (state.status === "failed") {
        return (
            <>
                <UnopenedScreen
                    error={state.error}
                    onRetry={retry}
                    onStartOver={startOver}
                />
                <ToastHost />
            </>
        );
    }
    return (
        <DatabaseContext value={state.db}>
            <StartOverContext value={startOver}>
                <QueryClientProvider client={state.cache}>
                    {children}
                </QueryClientProvider>
            </StartOverContext>
        </DatabaseContext>
    );
}
