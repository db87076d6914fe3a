import {
    queryOptions,
    useQueryClient,
    useSuspenseQuery,
} from "@tanstack/react-query";
import { useCallback } from "react";
import { type AccessContext, readAccess } from "@/actions/pro/readAccess";
import { settings } from "@/database/schema/records";
import type { Access } from "@/domain/pro/access";
import { useServices } from "@/hooks/contexts";

const queryKey = ["access"];

export const accessQuery = (context: AccessContext) =>
    queryOptions({
        queryKey,
        queryFn: () => readAccess(context),
        // Each answer from the store is also written to Settings, so a write there
        // renews this.
        meta: { from: [settings] },
    });

/** Who may use what. Read before the first screen, so there is no loading state. */
export function useAccess(): Access {
    return useSuspenseQuery(accessQuery(useServices())).data;
}

/**
 * Reads access again, for when no write to Settings does: as time passes, or after
 * a purchase that could not be written there.
 */
export function useRenewAccess() {
    const cache = useQueryClient();
    return useCallback(
        () => void cache.invalidateQueries({ queryKey }),
        [cache]
    );
}
