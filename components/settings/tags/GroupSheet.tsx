import { useState } from "react";
import { nameGroup, orderGroups, setGroupTags } from "@/actions/tags/tagGroups";
import { Button } from "@/components/common/buttons/Button";
import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { NameDialog } from "@/components/common/overlay/NameDialog";
import { Sheet } from "@/components/common/overlay/Sheet";
import { ReorderSheet } from "@/components/common/reorder/ReorderSheet";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Problem } from "@/components/common/text/Problem";
import { AllTagsSheet } from "@/components/tabs/home/tags/AllTagsSheet";
import { colors } from "@/constants/colors";
import { deleteTagGroup } from "@/database/repositories/tagGroups";
import {
    type ActivityTag,
    TAG_NAME_LIMIT,
} from "@/domain/entities/activityTag";
import type { TagGroup } from "@/domain/entities/tagGroup";
import { toggled } from "@/domain/lists/toggled";
import type { TagSection } from "@/domain/tags/tagSections";
import { useAction } from "@/hooks/actions/useAction";
import { ReorderTagsSheet } from "./ReorderTagsSheet";

type Props = {
    /** Left out for a new group, which is named and then filled. */
    group?: TagSection;
    groups: TagGroup[];
    tags: ActivityTag[];
    onClose: () => void;
};

type Step = "name" | "tags" | "order" | "move" | "delete";

/** Everything that can be done to one group: a sheet, and the steps that open from it. */
export function GroupSheet({ group, groups, tags, onClose }: Props) {
    const [step, setStep] = useState<Step | null>(group ? null : "name");
    const [groupId, setGroupId] = useState(group?.id);
    const [picked, setPicked] = useState<string[] | null>(null);
    const tagIds =
        picked ??
        tags.filter(tag => tag.groupId === groupId).map(tag => tag.id);
    const naming = useAction(nameGroup, {
        inline: true,
        onDone(id) {
            if (group) return onClose();
            setGroupId(id);
            setStep("tags");
        },
    });
    const filling = useAction(setGroupTags, { inline: true, onDone: onClose });

    if (step === "tags" && groupId)
        return (
            <AllTagsSheet
                title={group ? `Tags in “${group.title}”` : "Choose its tags"}
                tags={tags.filter(tag => !tag.archived)}
                chosen={tagIds}
                onToggle={id => setPicked(toggled(tagIds, id))}
                footer={
                    <>
                        <Problem center message={filling.problem} />
                        <Button
                            label="Save group"
                            onPress={() => filling.run({ groupId, tagIds })}
                        />
                    </>
                }
                onClose={onClose}
            />
        );
    if (step === "name" || !group)
        return (
            <NameDialog
                label="Group name"
                limit={TAG_NAME_LIMIT}
                title={group ? "Rename group" : "New group"}
                confirmLabel={group ? "Rename" : "Add group"}
                initial={group?.title ?? ""}
                problem={naming.problem}
                onConfirm={typed => naming.run({ id: groupId, typed })}
                onClose={onClose}
            />
        );
    if (step === "order")
        return <ReorderTagsSheet section={group} onClose={onClose} />;
    if (step === "move")
        return (
            <ReorderSheet
                title="Groups"
                items={groups.map(({ id, name }) => ({ id, label: name }))}
                action={orderGroups}
                onClose={onClose}
            />
        );
    if (step === "delete")
        return (
            <DeleteDialog
                title="Delete this group?"
                message={`The tags in “${group.title}” stay, without a group.`}
                action={({ db, clock }) =>
                    deleteTagGroup(db, group.id, clock.now())
                }
                onClose={onClose}
            />
        );

    return (
        <Sheet title={group.title} onClose={onClose}>
            <RowGroup>
                <Row
                    icon="tag-multiple-outline"
                    title="Choose its tags"
                    onPress={() => setStep("tags")}
                />
                {group.tags.length > 1 && (
                    <Row
                        icon="swap-vertical"
                        title="Reorder its tags"
                        onPress={() => setStep("order")}
                    />
                )}
                {groups.length > 1 && (
                    <Row
                        icon="folder-swap-outline"
                        title="Reorder the groups"
                        onPress={() => setStep("move")}
                    />
                )}
                <Row
                    icon="pencil-outline"
                    title="Rename"
                    onPress={() => setStep("name")}
                />
                <Row
                    icon="delete-outline"
                    color={colors.rose}
                    title="Delete group"
                    onPress={() => setStep("delete")}
                />
            </RowGroup>
        </Sheet>
    );
}
