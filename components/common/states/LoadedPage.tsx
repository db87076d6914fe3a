import type { ComponentProps } from "react";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { Loaded } from "./Loaded";

type Props<Data> = ComponentProps<typeof Loaded<Data>> & {
    title?: string;
    close?: boolean;
};

/**
 * `Loaded` for children that draw a whole screen. Until then it keeps a way
 * back, and once they are drawn a failed read does not take a form away.
 */
export function LoadedPage<Data>({
    title,
    close,
    query,
    children,
}: Props<Data>) {
    if (query.data !== undefined) return children(query.data);
    return (
        <Screen header={<PageHeader title={title} close={close} />}>
            <Loaded query={query}>{children}</Loaded>
        </Screen>
    );
}
