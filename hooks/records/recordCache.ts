import { type Query, QueryClient } from "@tanstack/react-query";
import { getTableName, type Table } from "drizzle-orm";
import type { Database } from "@/database/database";

declare module "@tanstack/react-query" {
    interface Register {
        queryMeta: { from: readonly Table[] };
    }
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
            query.meta?.from.some(table => written.has(getTableName(table))) ??
            false;
        // Answers that no screen is using are removed, so that none opens on an
        // outdated one.
        cache.removeQueries({
            predicate: query =>
                predicate(query) && query.getObserversCount() === 0,
        });
        // A first read that is still under way may have missed the write.
        void cache
            .cancelQueries({ predicate })
            .then(() => cache.invalidateQueries({ predicate }));
    });

    return cache;
}
