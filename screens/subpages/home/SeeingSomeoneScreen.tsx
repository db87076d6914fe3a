import { FactList } from "@/components/common/card/FactList";
import { PageHeader } from "@/components/common/header/PageHeader";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { SummaryRow } from "@/components/settings/summary/SummaryRow";
import { colors } from "@/constants/colors";
import { useAccess } from "@/hooks/pro/useAccess";

const ADVICE = [
    {
        icon: "door-open",
        title: "Where to start",
        detail: "Your usual doctor, or a counsellor. Many workplaces, colleges and charities offer one for free.",
    },
    {
        icon: "message-text-outline",
        title: "What you could say",
        detail: "“I've felt low on most days for two weeks, and I'd like some help.” You can take someone with you.",
    },
    {
        icon: "lifebuoy",
        color: colors.rose,
        title: "If it can't wait",
        detail: "If you feel unsafe or can't cope, open Crisis help now.",
    },
] as const;

/** Why and how to see a professional. It names no condition and sells nothing. */
export function SeeingSomeoneScreen() {
    const canExport = useAccess().can("export");
    return (
        <Screen
            header={<PageHeader title="Seeing someone" />}
            footer={<CalmShortcuts />}
        >
            <EmptyState
                title="You deserve support"
                message="Most days in the last two weeks have been hard. Moonpond can't tell why, but it's worth talking to a doctor or counsellor."
            />
            <FactList facts={ADVICE} color={colors.lilac} />
            {canExport && (
                <RowGroup>
                    <SummaryRow />
                </RowGroup>
            )}
        </Screen>
    );
}
