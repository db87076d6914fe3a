import { useState } from "react";
import { addTag } from "@/actions/tags/tags";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { NameDialog } from "@/components/common/overlay/NameDialog";
import { TAG_NAME_LIMIT } from "@/domain/entities/activityTag";
import { toggled } from "@/domain/lists/toggled";
import { useAction } from "@/hooks/actions/useAction";
import { useRankedTags } from "@/hooks/tags/useRankedTags";
import { AllTagsSheet } from "./AllTagsSheet";
import { TagChip } from "./TagChip";

type Props = { chosen: string[]; onChange: (tagIds: string[]) => void };

const SHORT_LIST = 10;

/** The most used tags, with the rest behind a search. */
export function TagPicker({ chosen, onChange }: Props) {
    const [isBrowsing, setIsBrowsing] = useState(false);
    const [newName, setNewName] = useState<string | null>(null);
    // A chip that was chosen stays put when it is tapped off again.
    const [pinned, setPinned] = useState(chosen);

    const { data: ranked = [] } = useRankedTags();
    const tags = ranked.filter(tag => !tag.archived || pinned.includes(tag.id));
    const shown = tags.filter(
        (tag, rank) => rank < SHORT_LIST || pinned.includes(tag.id)
    );

    function toggle(id: string) {
        setPinned([...pinned, id]);
        onChange(toggled(chosen, id));
    }

    const adding = useAction(addTag, {
        inline: true,
        onDone(id) {
            if (!chosen.includes(id)) toggle(id);
            setNewName(null);
        },
    });

    function startNaming(name: string) {
        adding.reset();
        setIsBrowsing(false);
        setNewName(name);
    }

    return (
        <ChipGroup label="Tags">
            {shown.map(tag => (
                <TagChip
                    key={tag.id}
                    tag={tag}
                    chosen={chosen}
                    onToggle={toggle}
                />
            ))}
            {shown.length < tags.length && (
                <Chip
                    icon="magnify"
                    label={`${tags.length - shown.length} more`}
                    onPress={() => setIsBrowsing(true)}
                />
            )}
            <Chip icon="plus" label="New tag" onPress={() => startNaming("")} />
            {isBrowsing && (
                <AllTagsSheet
                    tags={tags}
                    chosen={chosen}
                    onToggle={toggle}
                    onCreate={startNaming}
                    onClose={() => setIsBrowsing(false)}
                />
            )}
            {newName !== null && (
                <NameDialog
                    label="Tag name"
                    limit={TAG_NAME_LIMIT}
                    title="New tag"
                    confirmLabel="Add tag"
                    initial={newName}
                    problem={adding.problem}
                    onConfirm={adding.run}
                    onClose={() => setNewName(null)}
                />
            )}
        </ChipGroup>
    );
}
