import { useState } from "react";
import { Button } from "@/components/common/buttons/Button";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { SearchField } from "@/components/common/field/SearchField";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Text } from "@/components/common/text/Text";
import type { ActivityTag } from "@/domain/entities/activityTag";
import { tagsMatching } from "@/domain/tags/tagChoice";
import { findNamed } from "@/domain/text/names";
import { TagChip } from "./TagChip";

type Props = {
    tags: ActivityTag[];
    chosen: string[];
    onToggle: (id: string) => void;
    /** Offers a new tag when the search names none. */
    onCreate?: (name: string) => void;
    onClose: () => void;
};

export function AllTagsSheet({
    tags,
    chosen,
    onToggle,
    onCreate,
    onClose,
}: Props) {
    const [search, setSearch] = useState("");
    const name = search.trim();
    const found = tagsMatching(tags, name);

    return (
        <Sheet
            tall
            title="All tags"
            footer={<Button label="Done" onPress={onClose} />}
            onClose={onClose}
        >
            <SearchField
                label="Search tags"
                value={search}
                onChangeText={setSearch}
            />
            {found.length === 0 && <Text soft>No tag has that name.</Text>}
            <ChipGroup label="All tags">
                {found.map(tag => (
                    <TagChip
                        key={tag.id}
                        tag={tag}
                        chosen={chosen}
                        onToggle={onToggle}
                    />
                ))}
                {onCreate && name !== "" && !findNamed(found, name) && (
                    <Chip
                        icon="plus"
                        label={`New tag “${name}”`}
                        onPress={() => onCreate(name)}
                    />
                )}
            </ChipGroup>
        </Sheet>
    );
}
