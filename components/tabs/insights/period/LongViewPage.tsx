import type { ComponentProps } from "react";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { Loaded } from "@/components/common/states/Loaded";
import { LockedPage } from "@/components/pro/LockedPage";
import { useAccess } from "@/hooks/pro/useAccess";

type Props<Data> = ComponentProps<typeof Loaded<Data>> & { title: string };

/** A page of years, rhythms or feelings, unless Pro has lapsed while it was open. */
export function LongViewPage<Data>({ title, query, children }: Props<Data>) {
    if (!useAccess().can("insights"))
        return (
            <LockedPage
                pageTitle={title}
                reason="insights"
                title="This comes with Pro"
                message="All your check-ins are in History, which is always free."
            />
        );
    return (
        <Screen header={<PageHeader title={title} />}>
            <Loaded query={query}>{children}</Loaded>
        </Screen>
    );
}
