import { useState } from "react";
import { TalkAboutThis } from "@/components/ai/TalkAboutThis";
import { Button } from "@/components/common/buttons/Button";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Notice } from "@/components/common/card/Notice";
import { PageHeader } from "@/components/common/header/PageHeader";
import { LeaveUnsavedDialog } from "@/components/common/overlay/LeaveUnsavedDialog";
import { Screen } from "@/components/common/screen/Screen";
import { Problem } from "@/components/common/text/Problem";
import { EditedEntryGoal } from "@/components/tabs/journal/goals/EntryGoal";
import { QUOTA_MESSAGE } from "@/domain/journal/journalQuota";
import {
    type EntryFormOptions,
    useEntryForm,
} from "@/hooks/journal/useEntryForm";
import { BodyField } from "./BodyField";
import { DeleteEntryDialog } from "./DeleteEntryDialog";
import { EntryDay } from "./EntryDay";
import { InsightSection } from "./InsightSection";
import { TitleField } from "./TitleField";
import { TypePicker } from "./TypePicker";
import { UnsavedChanges } from "./UnsavedChanges";

type Props = EntryFormOptions & {
    /** The entry's page lies beneath, and deleting is left to it. */
    isOverPage: boolean;
};

export function EntryEditor(props: Props) {
    const { id, saved, isOverPage } = props;
    const form = useEntryForm(props);
    const [isDeleting, setIsDeleting] = useState(false);
    const noun = saved ? "entry" : "draft";

    return (
        <Screen
            header={
                <PageHeader
                    right={
                        form.hasWords &&
                        !isOverPage && (
                            <IconButton
                                icon="trash-can-outline"
                                label={`Delete ${noun}`}
                                onPress={() => setIsDeleting(true)}
                            />
                        )
                    }
                >
                    <EntryDay control={form.control} saved={saved} />
                </PageHeader>
            }
            footer={
                <>
                    <Problem center message={form.problem} />
                    <Button
                        label="Save entry"
                        busy={form.isSaving}
                        onPress={form.saveAndLeave}
                    />
                </>
            }
        >
            {form.isOverQuota && <Notice message={QUOTA_MESSAGE} />}
            {form.isResumed && (
                <UnsavedChanges onDiscard={form.discardChanges} />
            )}
            <TypePicker control={form.control} />
            <TitleField control={form.control} onNext={form.focusBody} />
            <BodyField control={form.control} onUsePrompt={form.startFrom} />
            {form.hasWords && (
                <EditedEntryGoal entryId={id} control={form.control} />
            )}
            {saved && !form.isRewritten && (
                <TalkAboutThis about={{ kind: "entry", id }} />
            )}
            {form.hasWords && (
                <InsightSection
                    saved={saved}
                    isRewritten={form.isRewritten}
                    saveAndSend={form.saveAndSend}
                />
            )}
            {isDeleting && (
                <DeleteEntryDialog
                    id={id}
                    noun={noun}
                    onDeleted={form.abandon}
                    onClose={() => setIsDeleting(false)}
                />
            )}
            <LeaveUnsavedDialog guard={form.guard} />
        </Screen>
    );
}
