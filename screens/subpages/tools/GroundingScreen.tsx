import { LoadedPage } from "../../../components/common/states/LoadedPage";
import { GroundingPages } from "../../../components/tabs/tools/grounding/GroundingPages";
import { StayAwake } from "../../../components/tabs/tools/StayAwake";
import { groundingDraft } from "../../../database/repositories/toolSessions";
import { useDraft } from "../../../hooks/records/useDraft";

export function GroundingScreen() {
    const { found, keep } = useDraft(groundingDraft);
    return (
        <LoadedPage title="Grounding" close query={found}>
            {draft => (
                <>
                    <StayAwake />
                    <GroundingPages draft={draft} keep={keep} />
                </>
            )}
        </LoadedPage>
    );
}
