import { supportDraft } from "@/actions/pro/writeToSupport";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { SupportForm } from "@/components/pro/SupportForm";
import { useReadOnce } from "@/hooks/records/useRecords";

export function SupportScreen() {
    const draft = useReadOnce("supportDraft", supportDraft.read);
    return (
        <LoadedPage title="Priority support" query={draft}>
            {unsent => <SupportForm unsent={unsent} />}
        </LoadedPage>
    );
}
