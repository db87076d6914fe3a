import { queryOptions, useSuspenseQuery } from "@tanstack/react-query";
import type { Database } from "@/database/database";
import { readSettings } from "@/database/repositories/settings";
import { settings } from "@/database/schema/records";
import type { Settings } from "@/domain/entities/settings";
import { useDatabase } from "@/hooks/contexts";

export const settingsQuery = (db: Database) =>
    queryOptions({
        queryKey: ["settings"],
        queryFn: () => readSettings(db),
        meta: { from: [settings] },
    });

/** Read before the first screen, so there is no loading state. */
export function useSettings(): Settings {
    return useSuspenseQuery(settingsQuery(useDatabase())).data;
}
