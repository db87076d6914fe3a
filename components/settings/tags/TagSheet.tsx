import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { changeTags, renameTag } from "@/actions/tags/tags";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { PLAIN_TAG_ICON, tagIcon } from "@/components/common/icon/tagIcon";
import { NameDialog } from "@/components/common/overlay/NameDialog";
import { Sheet } from "@/components/common/overlay/Sheet";
import { IconSheet } from "@/components/common/picker/IconSheet";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SwitchRow } from "@/components/common/rows/SwitchRow";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import {
    type ActivityTag,
    TAG_NAME_LIMIT,
    tagLabel,
} from "@/domain/entities/activityTag";
import type { TagGroup } from "@/domain/entities/tagGroup";
import type { TagUses } from "@/domain/tags/tagUse";
import { useAction } from "@/hooks/actions/useAction";
import { toast } from "@/hooks/toast/toast";
import { MergeTagSteps } from "./MergeTagSteps";

type Props = {
    tag: ActivityTag;
    tags: ActivityTag[];
    groups: TagGroup[];
    uses: TagUses;
    onClose: () => void;
};

/** Everything that can be done to one tag: a sheet, and the steps that open from it. */
export function TagSheet({ tag, tags, groups, uses, onClose }: Props) {
    const navigation = useNavigation();
    const [step, setStep] = useState<"rename" | "icon" | "merge" | null>(null);
    const name = tagLabel(tag);
    const ids = [tag.id];
    const changing = useAction(changeTags, {
        inline: true,
        onDone(_result, { archived }) {
            if (archived === undefined) return;
            onClose();
            toast(`${archived ? "Archived" : "Restored"} “${name}”`);
        },
    });
    const renaming = useAction(renameTag, {
        inline: true,
        onDone: () => setStep(null),
    });

    function back() {
        renaming.reset();
        setStep(null);
    }

    if (step === "rename")
        return (
            <NameDialog
                label="Tag name"
                limit={TAG_NAME_LIMIT}
                title="Rename tag"
                confirmLabel="Rename"
                initial={name}
                problem={renaming.problem}
                onConfirm={typed =>
                    typed === name
                        ? back()
                        : renaming.run({ id: tag.id, typed })
                }
                onClose={back}
            />
        );
    if (step === "icon")
        return (
            <IconSheet
                chosen={tag.icon}
                onChoose={icon => changing.run({ ids, icon })}
                onClose={back}
            />
        );
    if (step === "merge")
        return (
            <MergeTagSteps
                tag={tag}
                tags={tags}
                uses={uses}
                onMerged={onClose}
                onClose={back}
            />
        );

    return (
        <Sheet
            title={name}
            onClose={onClose}
            footer={
                changing.problem && (
                    <Problem center message={changing.problem} />
                )
            }
        >
            <RowGroup>
                <Row
                    icon="chart-timeline-variant-shimmer"
                    title="Its days and your mood"
                    onPress={() => {
                        onClose();
                        navigation.navigate("Pattern", { id: tag.id });
                    }}
                />
                {!tag.archived && (
                    <SwitchRow
                        icon="pin-outline"
                        title="Pin to the top"
                        value={tag.pinned}
                        onChange={pinned => changing.run({ ids, pinned })}
                    />
                )}
                <Row
                    icon="pencil-outline"
                    title="Rename"
                    onPress={() => setStep("rename")}
                />
                <Row
                    icon={tagIcon(tag) ?? PLAIN_TAG_ICON}
                    title="Icon or emoji"
                    onPress={() => setStep("icon")}
                />
                <Row
                    icon="call-merge"
                    title="Merge into another tag"
                    onPress={() => setStep("merge")}
                />
                <Row
                    icon={
                        tag.archived ? "restore" : "archive-arrow-down-outline"
                    }
                    title={tag.archived ? "Restore" : "Archive"}
                    detail={
                        tag.archived
                            ? "Offer it on the form again"
                            : "Leaves the form, keeps its days"
                    }
                    onPress={() =>
                        changing.run({ ids, archived: !tag.archived })
                    }
                />
            </RowGroup>
            {groups.length > 0 && (
                <>
                    <Text variant="strong" role="heading">
                        Group
                    </Text>
                    <ChipGroup single label="Group">
                        {[{ id: null, name: "No group" }, ...groups].map(
                            group => (
                                <Chip
                                    key={group.id ?? ""}
                                    single
                                    label={group.name}
                                    selected={group.id === tag.groupId}
                                    onPress={() =>
                                        changing.run({ ids, groupId: group.id })
                                    }
                                />
                            )
                        )}
                    </ChipGroup>
                </>
            )}
        </Sheet>
    );
}
