import {
    type Query,
    QueryClient,
    type QueryFilters,
} from "@tanstack/react-query";
import { type Source, touchesAny } from "@/database/changes";
import type { Database } from "@/database/database";

declare module "@tanstack/react-query" {
    interface Register {
        queryMeta: { from: readonly Source[] };
    }
}

/**
 * Runs these reads again after a write. A query's own `refetch` is not enough: it
 * only waits for a first read that is under way, which may have missed the write.
 */
export function renewReads(cache: QueryClient, reads: QueryFilters) {
    void cache.cancelQueries(reads).then(() => cache.invalidateQueries(reads));
}

/** A cache of reads that follows the database: a write renews every read of that table. */
export function createRecordCache(db: Database): QueryClient {
    const cache = new QueryClient({
        defaultOptions: {
            queries: {
                staleTime: Infinity,
                retry: false,
                networkMode: "always",
            },
            mutations: { networkMode: "always", gcTime: 0 },
        },
    });

    db.onChange(written => {
        const predicate = (query: Query) =>
            touchesAny(written, query.meta?.from ?? []);
        // Answers that no screen is using are removed, so that none opens on an
        // outdated one.
        cache.removeQueries({
            predicate: query =>
                predicate(query) && query.getObserversCount() === 0,
        });
        renewReads(cache, { predicate });
    });

    return cache;
}
