import { renameTag } from "@/actions/tags/tags";
import { NameDialog } from "@/components/common/overlay/NameDialog";
import {
    type ActivityTag,
    TAG_NAME_LIMIT,
    tagLabel,
} from "@/domain/entities/activityTag";
import { useAction } from "@/hooks/actions/useAction";

type Props = { tag: ActivityTag; onClose: () => void };

export function RenameTagDialog({ tag, onClose }: Props) {
    const renaming = useAction(renameTag, { inline: true, onDone: onClose });
    return (
        <NameDialog
            label="Tag name"
            limit={TAG_NAME_LIMIT}
            title="Rename tag"
            confirmLabel="Rename"
            initial={tagLabel(tag)}
            problem={renaming.problem}
            onConfirm={typed => renaming.run({ id: tag.id, typed })}
            onClose={onClose}
        />
    );
}
