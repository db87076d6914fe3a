import { useState } from "react";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { OpenedEntry } from "@/components/tabs/journal/OpenedEntry";
import { journalDraft } from "@/database/repositories/journalDrafts";
import { blankForm } from "@/domain/journal/journalForm";
import { useServices } from "@/hooks/contexts";
import { useJournalEntry } from "@/hooks/journal/useJournal";
import { useReadOnce } from "@/hooks/records/useRecords";
import type { ScreenProps } from "@/navigation/routes";

export function JournalEditorScreen({ route }: ScreenProps<"JournalEditor">) {
    const { ids } = useServices();
    const [id] = useState(() => route.params?.id ?? ids.next());
    const entry = useJournalEntry(id);
    const draft = useReadOnce("journalDraft", journalDraft(id).read);

    return (
        <LoadedPage query={entry}>
            {saved => (
                <LoadedPage query={draft}>
                    {unsaved => (
                        <OpenedEntry
                            id={id}
                            saved={saved}
                            unsaved={unsaved}
                            blank={blankForm(route.params)}
                            isOverPage={route.params?.isOverPage ?? false}
                        />
                    )}
                </LoadedPage>
            )}
        </LoadedPage>
    );
}
