import type { ComponentProps } from "react";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { useAmounts } from "@/hooks/amounts/useAmounts";
import { useTagChoices } from "@/hooks/tags/useTags";

type Props<Data> = ComponentProps<typeof LoadedPage<Data>>;

/**
 * A `LoadedPage` that also waits for the tags and amounts. If they arrived later,
 * they would push the note down just as the user taps it.
 */
export function LoadedCheckIn<Data>({ query, ...page }: Props<Data>) {
    // React Query redraws only for the fields that were read, so both are always
    // read.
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
