import type { QueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";
import type { Database } from "../database/database";
import { openDatabase } from "../database/openDatabase";
import { useServices } from "../hooks/app/contexts";
import { toast } from "../hooks/app/toast";
import { accessQuery } from "../hooks/pro/useAccess";
import { createRecordCache } from "../hooks/records/recordCache";
import { settingsQuery } from "../hooks/records/useSettings";
import type { Services } from "../services/services";
import { resetUiStores } from "../stores/createUiStore";

type Journal =
    | { status: "opening" }
    | { status: "failed"; error: unknown }
    | { status: "open"; db: Database; cache: QueryClient };

async function open({
    databaseFile,
    clock,
    secrets,
}: Services): Promise<Journal> {
    let db: Database | undefined;
    try {
        db = await openDatabase(databaseFile, clock);
        const cache = createRecordCache(db);
        await Promise.all([
            cache.fetchQuery(settingsQuery(db)),
            cache.fetchQuery(accessQuery({ secrets, clock })),
        ]);
        return { status: "open", db, cache };
    } catch (error) {
        await db?.close().catch(() => {});
        return { status: "failed", error };
    }
}

export function useOpenJournal() {
    const services = useServices();
    const [journal, setJournal] = useState<Journal>({ status: "opening" });

    useEffect(() => {
        void open(services).then(setJournal);
        // No export outlives a launch. If this fails, the next launch tries again.
        services.files.clear().catch(() => {});
    }, [services]);

    async function retry() {
        setJournal({ status: "opening" });
        setJournal(await open(services));
    }

    const startOver = useCallback(async () => {
        setJournal({ status: "opening" });
        try {
            if (journal.status === "open") {
                await journal.db.close();
                journal.cache.clear();
            }
            await services.reminders.cancel();
            await services.databaseFile.erase();
            resetUiStores();
        } catch {
            toast("Your data couldn't be deleted. Please try again.", {
                tone: "problem",
            });
        }
        setJournal(await open(services));
    }, [journal, services]);

    return { journal, retry, startOver };
}
