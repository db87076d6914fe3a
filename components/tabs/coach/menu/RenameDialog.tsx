import { useState } from "react";
import { renameConversation } from "../../../../actions/coach/renameConversation";
import { TITLE_LIMIT } from "../../../../domain/coach/conversationRules";
import type { Conversation } from "../../../../domain/entities/conversation";
import { useAction } from "../../../../hooks/app/useAction";
import { Field } from "../../../common/field/Field";
import { ConfirmDialog } from "../../../common/overlay/ConfirmDialog";

type Props = { conversation: Conversation; onClose: () => void };

export function RenameDialog({ conversation, onClose }: Props) {
    const [title, setTitle] = useState(conversation.title);
    const rename = useAction(renameConversation, {
        inline: true,
        onDone: onClose,
    });
    const save = () => rename.run({ id: conversation.id, title });
    return (
        <ConfirmDialog
            title="Rename"
            confirmLabel="Save"
            onConfirm={save}
            onClose={onClose}
        >
            <Field
                autoFocus
                selectTextOnFocus
                label="Title"
                limit={TITLE_LIMIT}
                value={title}
                error={rename.problem}
                enterKeyHint="done"
                onChangeText={setTitle}
                onSubmitEditing={save}
            />
        </ConfirmDialog>
    );
}
