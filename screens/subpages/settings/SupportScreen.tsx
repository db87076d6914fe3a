import { supportDraft } from "@/actions/pro/writeToSupport";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { SupportForm } from "@/components/pro/SupportForm";
import { useDraft } from "@/hooks/records/useDraft";

export function SupportScreen() {
    const draft = useDraft(supportDraft);
    return (
        <LoadedPage title="Priority support" query={draft.found}>
            {unsent => <SupportForm unsent={unsent} onChange={draft.keep} />}
        </LoadedPage>
    );
}
