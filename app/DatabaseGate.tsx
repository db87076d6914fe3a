import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Cover } from "../components/common/screen/Cover";
import { ToastHost } from "../components/common/toast/ToastHost";
import { DatabaseContext, StartOverContext } from "../hooks/app/contexts";
import { UnopenedScreen } from "../screens/gates/UnopenedScreen";
import { useOpenJournal } from "./useOpenJournal";

type Props = { children: ReactNode };

export function DatabaseGate({ children }: Props) {
    const { journal, retry, startOver } = useOpenJournal();

    if (journal.status === "opening") return <Cover />;
    if (journal.status === "failed") {
        return (
            <>
                <UnopenedScreen
                    error={journal.error}
                    onRetry={retry}
                    onStartOver={startOver}
                />
                <ToastHost />
            </>
        );
    }
    return (
        <DatabaseContext value={journal.db}>
            <StartOverContext value={startOver}>
                <QueryClientProvider client={journal.cache}>
                    {children}
                </QueryClientProvider>
            </StartOverContext>
        </DatabaseContext>
    );
}
