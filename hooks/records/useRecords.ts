import {
    keepPreviousData,
    type QueryClient,
    type QueryKey,
    type QueryStatus,
    useInfiniteQuery,
    useQuery,
    useQueryClient,
} from "@tanstack/react-query";
import { useId } from "react";
import type { Source } from "@/database/changes";
import type { Database } from "@/database/database";
import type { Page } from "@/database/page";
import { useDatabase } from "@/hooks/contexts";

type Options = {
    key: QueryKey;
    /** What it reads. A write to any of these renews the answer. */
    from: readonly Source[];
    /** While false it keeps its answer, and catches up afterwards. */
    enabled?: boolean;
    /**
     * Like `enabled`, except that the first read goes ahead, so that a tab is ready
     * before its first visit.
     */
    renews?: boolean;
    /** Shows the last answer while the one for a new key loads. */
    keepPrevious?: boolean;
};

const PAGE_SIZE = 15;

const toQueryOptions = ({
    key,
    from,
    enabled = true,
    renews = true,
    keepPrevious,
}: Options) => ({
    queryKey: key,
    meta: { from },
    enabled: ({ state }: { state: { status: QueryStatus } }) =>
        enabled && (renews || state.status === "pending"),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
});

/** A read of the database that stays up to date. */
export function useRecords<Data>({
    read,
    ...options
}: Options & { read: (db: Database) => Promise<Data> }) {
    const db = useDatabase();
    return useQuery<Data>({
        ...toQueryOptions(options),
        queryFn: () => read(db),
    });
}

/** Reads ahead of a screen, so that its `useRecords` has the answer at once. It never rejects. */
export function readAhead(
    cache: QueryClient,
    db: Database,
    { key, from, read }: Options & { read: (db: Database) => Promise<unknown> }
) {
    return cache.prefetchQuery({
        queryKey: key,
        meta: { from },
        queryFn: () => read(db),
    });
}

/** What a form starts from: read afresh for this screen, and not again while it is open. */
export function useReadOnce<Data>(
    key: string,
    read: (db: Database) => Promise<Data>
) {
    const db = useDatabase();
    return useQuery({
        queryKey: ["once", key, useId()],
        queryFn: () => read(db),
        gcTime: 0,
    });
}

const joinPages = <Row>({ pages }: { pages: Row[][] }) => pages.flat();

type ReadPage<Row> = (db: Database, page: Page) => Promise<Row[]>;

const inPages = <Row>(db: Database, read: ReadPage<Row>) => ({
    queryFn: ({ pageParam }: { pageParam: number }) =>
        read(db, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page: Row[], _pages: Row[][], offset: number) =>
        page.length < PAGE_SIZE ? undefined : offset + PAGE_SIZE,
});

/** `useRecords` for a long list, a page at a time. */
export function usePagedRecords<Row>({
    read,
    ...options
}: Options & { read: ReadPage<Row> }) {
    const db = useDatabase();
    const { data, isError, hasNextPage, fetchNextPage } = useInfiniteQuery<
        Row[],
        Error,
        Row[],
        QueryKey,
        number
    >({
        ...toQueryOptions(options),
        ...inPages(db, read),
        select: joinPages,
    });
    const loadMore = () => {
        if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    };
    return { data, isError, hasMore: hasNextPage, loadMore };
}

/** `readAhead` for the first page of a `usePagedRecords`. */
export function readPageAhead<Row>(
    cache: QueryClient,
    db: Database,
    { key, from, read }: Options & { read: ReadPage<Row> }
) {
    return cache.prefetchInfiniteQuery({
        queryKey: key,
        meta: { from },
        ...inPages(db, read),
    });
}

/** Reads often fail together, so "Try again" tries them all. */
export function useRetryFailedReads(): () => void {
    const cache = useQueryClient();
    return () =>
        void cache.refetchQueries({
            type: "active",
            predicate: query => query.state.status === "error",
        });
}
