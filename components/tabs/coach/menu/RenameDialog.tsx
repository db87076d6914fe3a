import { renameConversation } from "@/actions/coach/renameConversation";
import { NameDialog } from "@/components/common/overlay/NameDialog";
import { TITLE_LIMIT } from "@/domain/coach/conversationRules";
import type { Conversation } from "@/domain/entities/conversation";
import { useAction } from "@/hooks/actions/useAction";

type Props = { conversation: Conversation; onClose: () => void };

export function RenameDialog({ conversation, onClose }: Props) {
    const rename = useAction(renameConversation, {
        inline: true,
        onDone: onClose,
    });
    return (
        <NameDialog
            title="Rename"
            label="Title"
            limit={TITLE_LIMIT}
            confirmLabel="Save"
            initial={conversation.title}
            problem={rename.problem}
            onConfirm={title => rename.run({ id: conversation.id, title })}
            onClose={onClose}
        />
    );
}
