import { Fragment, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { SearchField } from "@/components/common/field/SearchField";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Loaded } from "@/components/common/states/Loaded";
import { Text } from "@/components/common/text/Text";
import type { ActivityTag } from "@/domain/entities/activityTag";
import { tagsMatching } from "@/domain/tags/tagChoice";
import { hasTags, sectionsOf } from "@/domain/tags/tagSections";
import { findNamed } from "@/domain/text/names";
import { useTagGroups } from "@/hooks/tags/useTags";
import { TagChips } from "./TagChips";

type Props = {
    title?: string;
    tags: ActivityTag[];
    /** Leave it out where one tap picks one tag. */
    chosen?: string[];
    onToggle: (id: string) => void;
    /** Offers a new tag when the search names none. */
    onCreate?: (name: string) => void;
    /** Offers a way to the manager. */
    onManage?: () => void;
    onClose: () => void;
    footer?: ReactNode;
};

/** Tags to pick from, under their headings, with a search. */
export function AllTagsSheet({
    title = "All tags",
    tags,
    chosen,
    onToggle,
    onCreate,
    onManage,
    onClose,
    footer = chosen && <Button label="Done" onPress={onClose} />,
}: Props) {
    const [search, setSearch] = useState("");
    const name = search.trim();
    const found = tagsMatching(tags, name);

    return (
        <Sheet tall title={title} footer={footer} onClose={onClose}>
            <SearchField
                label="Search tags"
                value={search}
                onChangeText={setSearch}
            />
            {onManage && name === "" && (
                <TextButton
                    small
                    icon="pencil-outline"
                    label="Pin, group or edit tags"
                    onPress={onManage}
                    style={styles.link}
                />
            )}
            {found.length === 0 && <Text soft>No tag has that name.</Text>}
            <Loaded query={useTagGroups()}>
                {groups =>
                    sectionsOf(found, groups)
                        .filter(hasTags)
                        .map((section, _index, all) => (
                            <Fragment key={section.id}>
                                {(all.length > 1 ||
                                    section.kind !== "other") && (
                                    <Text variant="strong" role="heading">
                                        {section.title}
                                    </Text>
                                )}
                                <TagChips
                                    label={section.title}
                                    tags={section.tags}
                                    chosen={chosen}
                                    onToggle={onToggle}
                                />
                            </Fragment>
                        ))
                }
            </Loaded>
            {onCreate && name !== "" && !findNamed(found, name) && (
                <TextButton
                    icon="plus"
                    label={`New tag “${name}”`}
                    onPress={() => onCreate(name)}
                    style={styles.link}
                />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    link: { alignSelf: "flex-start" },
});
