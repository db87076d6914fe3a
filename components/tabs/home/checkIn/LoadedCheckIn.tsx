import type { ComponentProps } from "react";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { useAmounts } from "@/hooks/amounts/useAmounts";
import { useTagChoices } from "@/hooks/tags/useTags";

type Props<Data> = ComponentProps<typeof LoadedPage<Data>>;

/** Also waits for the tags and amounts, which would otherwise push the note away from under a finger. */
export function LoadedCheckIn<Data>({ query, ...page }: Props<Data>) {
    // A query only reports changes to the fields that have been read.
    const { data, isError } = query;
    const tags = useTagChoices();
    const amounts = useAmounts();
    const isReady = [tags.data, amounts.data].every(Boolean);
    return (
        <LoadedPage
            close
            query={{
                data: isReady ? data : undefined,
                isError: tags.isError || amounts.isError || isError,
            }}
            {...page}
        />
    );
}
