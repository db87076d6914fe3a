import { useMemo, useState } from "react";
import { LoadedPage } from "@/components/common/states/LoadedPage";
import { EntryEditor } from "@/components/tabs/journal/editor/EntryEditor";
import { journalDraft } from "@/database/repositories/journalDrafts";
import { blankForm } from "@/domain/journal/journalForm";
import { useServices } from "@/hooks/contexts";
import { useJournalEntry } from "@/hooks/journal/useJournal";
import { useDraft } from "@/hooks/records/useDraft";
import type { ScreenProps } from "@/navigation/routes";

export function JournalEditorScreen({ route }: ScreenProps<"JournalEditor">) {
    const { ids } = useServices();
    const [id] = useState(() => route.params?.id ?? ids.next());
    const entry = useJournalEntry(id);
    const draft = useDraft(useMemo(() => journalDraft(id), [id]));

    return (
        <LoadedPage query={entry}>
            {saved => (
                <LoadedPage query={draft.found}>
                    {unsaved => (
                        <EntryEditor
                            id={id}
                            saved={saved}
                            unsaved={unsaved}
                            blank={blankForm(route.params)}
                            keepDraft={draft.keep}
                        />
                    )}
                </LoadedPage>
            )}
        </LoadedPage>
    );
}
