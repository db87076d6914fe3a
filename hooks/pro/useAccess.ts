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
        // Each answer from the store is also written there.
        meta: { from: [settings] },
    });

/** Who may use what. Read before the first screen, so there is no loading state. */
export function useAccess(): Access {
    return useSuspenseQuery(accessQuery(useServices())).data;
}

/** For what Settings cannot signal: time passing, or a purchase while it cannot be written. */
export function useRenewAccess() {
    const cache = useQueryClient();
    return useCallback(
        () => void cache.invalidateQueries({ queryKey }),
        [cache]
    );
}
