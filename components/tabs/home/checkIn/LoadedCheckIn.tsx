import type { ComponentProps } from "react";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { useRankedTags } from "@/hooks/tags/useRankedTags";

type Props<Data> = ComponentProps<typeof LoadedPage<Data>>;

/** Also waits for the tags, which would otherwise push the note away from under a finger. */
export function LoadedCheckIn<Data>({ query, ...page }: Props<Data>) {
    // A query only reports changes to the fields that have been read.
    const { data, isError } = query;
    const tags = useRankedTags();
    return (
        <LoadedPage
            close
            query={{
                data: tags.data && data,
                isError: tags.isError || isError,
            }}
            {...page}
        />
    );
}
