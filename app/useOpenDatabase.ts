import type { QueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";
import { recallCrisisState } from "@/actions/crisis/recallCrisisState";
import type { Database } from "@/database/database";
import { openDatabase } from "@/database/openDatabase";
import { failAbandonedMessages } from "@/database/repositories/messages";
import { toLocalDate } from "@/domain/dates/localDate";
import { useServices } from "@/hooks/contexts";
import { homeRead } from "@/hooks/home/useHome";
import { accessQuery } from "@/hooks/pro/useAccess";
import { createRecordCache } from "@/hooks/records/recordCache";
import { readAhead } from "@/hooks/records/useRecords";
import { settingsQuery } from "@/hooks/records/useSettings";
import { toast } from "@/hooks/toast/toast";
import type { Services } from "@/services/services";
import { resetUiStores } from "@/stores/createUiStore";
import { useMomentStore } from "@/stores/momentStore";

type State =
    | { status: "opening" }
    | { status: "failed"; error: unknown }
    | { status: "open"; db: Database; cache: QueryClient };

async function open({
    databaseFile,
    clock,
    secrets,
}: Services): Promise<State> {
    let db: Database | undefined;
    try {
        db = await openDatabase(databaseFile, clock);
        const cache = createRecordCache(db);
        const [settings] = await Promise.all([
            cache.fetchQuery(settingsQuery(db)),
            cache.fetchQuery(accessQuery({ secrets, clock })),
            recallCrisisState({ db, clock }).then(state =>
                useMomentStore.setState(state)
            ),
        ]);
        // When Home is the first screen, it is drawn once, with its records.
        if (settings.disclaimerAccepted && !settings.lockEnabled)
            await readAhead(cache, db, homeRead(toLocalDate(clock.now())));
        // The launch does not wait for this, and goes on if the disk is full.
        failAbandonedMessages(db).catch(() => {});
        return { status: "open", db, cache };
    } catch (error) {
        await db?.close().catch(() => {});
        return { status: "failed", error };
    }
}

export function useOpenDatabase() {
    const services = useServices();
    const [state, setState] = useState<State>({ status: "opening" });

    useEffect(() => {
        void open(services).then(setState);
        // Removes leftover copies of shared and picked files. If this fails, the
        // next launch tries again.
        services.files.clear().catch(() => {});
    }, [services]);

    async function retry() {
        setState({ status: "opening" });
        setState(await open(services));
    }

    const startOver = useCallback(async () => {
        setState({ status: "opening" });
        try {
            if (state.status === "open") {
                await state.db.close();
                state.cache.clear();
            }
            await services.reminders.schedule([]);
            await services.databaseFile.erase();
            resetUiStores();
        } catch {
            toast("Your data couldn't be deleted. Please try again.", {
                tone: "problem",
            });
        }
        setState(await open(services));
    }, [state, services]);

    return { state, retry, startOver };
}
