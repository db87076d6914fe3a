import { useState } from "react";
import { Scene } from "@/components/common/art/Scene";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Notice } from "@/components/common/card/Notice";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { PLAIN_TAG_ICON, tagIcon } from "@/components/common/icon/tagIcon";
import { Row } from "@/components/common/rows/Row";
import { RowList } from "@/components/common/rows/RowList";
import { EmptyState } from "@/components/common/states/EmptyState";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { NewTagDialog } from "@/components/tabs/home/tags/NewTagDialog";
import { colors } from "@/constants/colors";
import { type ActivityTag, tagLabel } from "@/domain/entities/activityTag";
import type { TagGroup } from "@/domain/entities/tagGroup";
import { tagsMatching } from "@/domain/tags/tagChoice";
import {
    hasTags,
    sectionsOf,
    type TagSection,
} from "@/domain/tags/tagSections";
import {
    describeUse,
    longUnusedTags,
    type TagUses,
} from "@/domain/tags/tagUse";
import { countOf } from "@/domain/text/wording";
import { useToday } from "@/hooks/contexts";
import { GroupSheet } from "./GroupSheet";
import { ReorderTagsSheet } from "./ReorderTagsSheet";
import { TagSheet } from "./TagSheet";
import { UnusedTagsSheet } from "./UnusedTagsSheet";

type Props = {
    tags: ActivityTag[];
    groups: TagGroup[];
    uses: TagUses;
    search: string;
};

/** The sheet or dialog that is open. */
type Task = {
    kind: "newTag" | "tag" | "group" | "order" | "unused";
    /** The tag or section that it is for. A new group has none. */
    id?: string;
};

export function TagManager({ search, ...records }: Props) {
    const { tags, groups, uses } = records;
    const today = useToday();
    const [task, setTask] = useState<Task | null>(null);
    const close = () => setTask(null);

    const unused = longUnusedTags(tags, uses, today);
    const sections = sectionsOf(tagsMatching(tags, search), groups).filter(
        section => hasTags(section) || (section.kind === "group" && !search)
    );
    const edited = task?.kind === "tag" && tags.find(tag => tag.id === task.id);
    const editedSection = sections.find(({ id }) => id === task?.id);

    function actionFor(section: TagSection) {
        if (search || section.kind === "archived") return null;
        const isGroup = section.kind === "group";
        if (!isGroup && section.tags.length < 2) return null;
        const label = isGroup ? "Edit" : "Reorder";
        return (
            <TextButton
                small
                icon={isGroup ? "pencil-outline" : "swap-vertical"}
                label={label}
                spokenLabel={`${label} ${section.title}`}
                onPress={() =>
                    setTask({
                        kind: isGroup ? "group" : "order",
                        id: section.id,
                    })
                }
            />
        );
    }

    return (
        <>
            <RowList<ActivityTag>
                search={search}
                items={sections.flatMap(section => [
                    <SectionTitle
                        key={section.id}
                        title={section.title}
                        right={actionFor(section)}
                    />,
                    ...section.tags,
                ])}
                keyOf={tag => tag.id}
                note={
                    <>
                        <ChipGroup label="Arrange your tags">
                            <Chip
                                icon="plus"
                                label="New tag"
                                onPress={() => setTask({ kind: "newTag" })}
                            />
                            <Chip
                                icon="folder-plus-outline"
                                label="New group"
                                onPress={() => setTask({ kind: "group" })}
                            />
                        </ChipGroup>
                        {unused.length > 0 && (
                            <Notice
                                icon="archive-arrow-down-outline"
                                message={`You haven't used ${countOf(unused.length, "tag")} for six months.`}
                                action={{
                                    label: "Review and archive",
                                    onPress: () => setTask({ kind: "unused" }),
                                }}
                            />
                        )}
                    </>
                }
                empty={
                    <EmptyState
                        art={<Scene name="noTagFound" />}
                        title="No tag has that name"
                        action={{
                            label: "Add it as a tag",
                            onPress: () => setTask({ kind: "newTag" }),
                        }}
                    />
                }
            >
                {tag => (
                    <Row
                        title={tagLabel(tag)}
                        detail={describeUse(uses.get(tag.id), today)}
                        icon={tagIcon(tag) ?? PLAIN_TAG_ICON}
                        color={tag.archived ? colors.notChosen : colors.mint}
                        onPress={() => setTask({ kind: "tag", id: tag.id })}
                    />
                )}
            </RowList>
            {edited && <TagSheet tag={edited} {...records} onClose={close} />}
            {task?.kind === "newTag" && (
                <NewTagDialog
                    initial={search}
                    onAdded={id => setTask({ kind: "tag", id })}
                    onClose={close}
                />
            )}
            {task?.kind === "group" && (
                <GroupSheet
                    group={editedSection}
                    groups={groups}
                    tags={tags}
                    onClose={close}
                />
            )}
            {task?.kind === "order" && editedSection && (
                <ReorderTagsSheet section={editedSection} onClose={close} />
            )}
            {task?.kind === "unused" && (
                <UnusedTagsSheet tags={unused} onClose={close} />
            )}
        </>
    );
}
