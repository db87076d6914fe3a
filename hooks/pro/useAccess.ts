import { queryOptions, useSuspenseQuery } from "@tanstack/react-query";
import { type AccessContext, readAccess } from "../../actions/pro/readAccess";
import { settings } from "../../database/schema/records";
import type { Access } from "../../domain/entitlement/access";
import { useServices } from "../app/contexts";

export const accessQuery = (context: AccessContext) =>
    queryOptions({
        queryKey: ["access"],
        queryFn: () => readAccess(context),
        // Each answer from the store is also written there.
        meta: { from: [settings] },
    });

/** Who may use what. Read before the first screen, so there is no loading state. */
export function useAccess(): Access {
    return useSuspenseQuery(accessQuery(useServices())).data;
}
