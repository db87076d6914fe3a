import { addTag } from "@/actions/tags/tags";
import { NameDialog } from "@/components/common/overlay/NameDialog";
import { TAG_NAME_LIMIT } from "@/domain/entities/activityTag";
import { useAction } from "@/hooks/actions/useAction";

type Props = {
    initial: string;
    onAdded: (id: string) => void;
    onClose: () => void;
};

export function NewTagDialog({ initial, onAdded, onClose }: Props) {
    const adding = useAction(addTag, { inline: true, onDone: onAdded });
    return (
        <NameDialog
            label="Tag name"
            limit={TAG_NAME_LIMIT}
            title="New tag"
            confirmLabel="Add tag"
            initial={initial}
            problem={adding.problem}
            onConfirm={adding.run}
            onClose={onClose}
        />
    );
}
