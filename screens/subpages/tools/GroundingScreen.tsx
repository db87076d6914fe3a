import { LoadedPage } from "@/components/common/states/LoadedPage";
import { GroundingPages } from "@/components/tabs/tools/grounding/GroundingPages";
import { StayAwake } from "@/components/tabs/tools/StayAwake";
import { groundingDraft } from "@/database/repositories/toolSessions";
import { useReadOnce } from "@/hooks/records/useRecords";

/** Grounding works even if its draft can't be read. */
export function GroundingScreen() {
    const found = useReadOnce("groundingDraft", db =>
        groundingDraft.read(db).catch(() => null)
    );
    return (
        <LoadedPage close query={found}>
            {unfinished => (
                <>
                    <StayAwake />
                    <GroundingPages unfinished={unfinished} />
                </>
            )}
        </LoadedPage>
    );
}
