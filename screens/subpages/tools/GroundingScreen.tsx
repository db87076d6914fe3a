import { PageHeader } from "../../../components/common/header/PageHeader";
import { Screen } from "../../../components/common/screen/Screen";
import { GroundingPages } from "../../../components/tabs/tools/grounding/GroundingPages";
import { StayAwake } from "../../../components/tabs/tools/StayAwake";
import { groundingDraft } from "../../../database/repositories/toolSessions";
import { useDraft } from "../../../hooks/records/useDraft";

/** Grounding works even if its draft can't be read. */
export function GroundingScreen() {
    const { found, keep } = useDraft(groundingDraft);
    if (found.isPending)
        return <Screen header={<PageHeader close />}>{null}</Screen>;
    return (
        <>
            <StayAwake />
            <GroundingPages draft={found.data ?? null} keep={keep} />
        </>
    );
}
