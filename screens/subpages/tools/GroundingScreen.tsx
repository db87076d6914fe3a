import { LoadedPage } from "@/components/common/states/LoadedPage";
import { GroundingPages } from "@/components/tabs/tools/grounding/GroundingPages";
import { StayAwake } from "@/components/tabs/tools/StayAwake";
import { groundingDraft } from "@/database/repositories/toolSessions";
import { useDraft } from "@/hooks/records/useDraft";

/** Grounding works even if its draft can't be read. */
export function GroundingScreen() {
    const { found, keep } = useDraft(groundingDraft);
    const data = found.isPending ? undefined : (found.data ?? null);
    return (
        <LoadedPage close query={{ data, isError: false }}>
            {draft => (
                <>
                    <StayAwake />
                    <GroundingPages draft={draft} keep={keep} />
                </>
            )}
        </LoadedPage>
    );
}
