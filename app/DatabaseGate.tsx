import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Cover } from "@/components/common/screen/Cover";
import { ToastHost } from "@/components/common/toast/ToastHost";
import { DatabaseContext, StartOverContext } from "@/hooks/contexts";
import { UnopenedScreen } from "@/screens/gates/UnopenedScreen";
import { useOpenDatabase } from "./useOpenDatabase";

type Props = { children: ReactNode };

export function DatabaseGate({ children }: Props) {
    const { state, retry, startOver } = useOpenDatabase();

    if (state.status === "opening") return <Cover />;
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
