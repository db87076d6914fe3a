import type { ComponentProps } from "react";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { Loaded } from "./Loaded";

type Props<Data> = ComponentProps<typeof Loaded<Data>> & {
    title?: string;
    close?: boolean;
};

/**
 * `Loaded` for children that draw a whole screen. Until then it keeps a way
 * back, and offers help if the read fails. Once they are drawn, a failed read
 * does not take a form away.
 */
export function LoadedPage<Data>({
    title,
    close,
    query,
    children,
}: Props<Data>) {
    if (query.data !== undefined) return children(query.data);
    return (
        <Screen
            header={<PageHeader title={title} close={close} />}
            footer={query.isError && <CalmShortcuts />}
        >
            <Loaded query={query}>{children}</Loaded>
        </Screen>
    );
}
