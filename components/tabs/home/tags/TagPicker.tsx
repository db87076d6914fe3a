import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Chip } from "@/components/common/chip/Chip";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { openTagSections } from "@/database/repositories/tagGroups";
import { toggled } from "@/domain/lists/toggled";
import { withCurrentIds } from "@/domain/tags/tagChoice";
import { formSections } from "@/domain/tags/tagSections";
import { useDatabase } from "@/hooks/contexts";
import { useTagChoices } from "@/hooks/tags/useTags";
import { AllTagsSheet } from "./AllTagsSheet";
import { FoldingTags } from "./FoldingTags";
import { NewTagDialog } from "./NewTagDialog";
import { TagChips } from "./TagChips";

type Props = { chosen: string[]; onChange: (tagIds: string[]) => void };

const NO_CHOICES = {
    tags: [],
    groups: [],
    recentUses: [],
    goalTagIds: [],
    openSections: {},
};

/** The check-in form's tags: one short list, or sections that fold once the user has pins or groups. */
export function TagPicker({ chosen, onChange }: Props) {
    const db = useDatabase();
    const navigation = useNavigation();
    const { data: choices = NO_CHOICES } = useTagChoices();
    const [open, setOpen] = useState<Record<string, boolean>>(
        choices.openSections
    );
    const [isBrowsing, setIsBrowsing] = useState(false);
    const [newName, setNewName] = useState<string | null>(null);
    // A chip stays on the form when it is tapped off, so nothing moves under the finger.
    const [tapped, setTapped] = useState<string[]>([]);

    // A chosen tag can be merged away in the manager while this form waits behind it.
    useEffect(() => {
        const current = withCurrentIds(chosen, choices.tags);
        if (current.join() !== chosen.join()) onChange(current);
    }, [chosen, choices.tags, onChange]);

    const kept = [...chosen, ...tapped];
    const sections = formSections(choices, kept);
    const shown = sections.flatMap(section => section.tags);
    const offered = choices.tags.filter(
        tag => !tag.archived || kept.includes(tag.id) || shown.includes(tag)
    );
    const isOneList = sections.every(({ kind }) => kind === "other");

    function toggle(id: string) {
        setTapped([...tapped, id]);
        onChange(toggled(chosen, id));
    }

    function setSectionOpen(id: string, isOpen: boolean) {
        const next = { ...open, [id]: isOpen };
        setOpen(next);
        // If a full disk refuses this, the next form only starts as this one did.
        openTagSections.write(db, next).catch(() => {});
    }

    function startNaming(name: string) {
        setIsBrowsing(false);
        setNewName(name);
    }

    return (
        <>
            {isOneList ? (
                <>
                    <Text variant="strong" role="heading">
                        What was part of your day?
                    </Text>
                    <TagChips
                        label="Tags"
                        tags={shown}
                        chosen={chosen}
                        onToggle={toggle}
                    >
                        {shown.length < offered.length && (
                            <Chip
                                icon="magnify"
                                label={`${offered.length - shown.length} more`}
                                onPress={() => setIsBrowsing(true)}
                            />
                        )}
                        <Chip
                            icon="plus"
                            label="New tag"
                            onPress={() => startNaming("")}
                        />
                    </TagChips>
                </>
            ) : (
                <View style={styles.sections}>
                    {sections.map(section => (
                        <FoldingTags
                            key={section.id}
                            section={section}
                            chosen={chosen}
                            onToggle={toggle}
                            isOpen={
                                open[section.id] ?? section.kind !== "group"
                            }
                            onOpenChange={isOpen =>
                                setSectionOpen(section.id, isOpen)
                            }
                        />
                    ))}
                    <View style={styles.actions}>
                        <TextButton
                            small
                            icon="magnify"
                            label="All tags"
                            onPress={() => setIsBrowsing(true)}
                        />
                        <TextButton
                            small
                            icon="plus"
                            label="New tag"
                            onPress={() => startNaming("")}
                        />
                    </View>
                </View>
            )}
            {isBrowsing && (
                <AllTagsSheet
                    tags={offered}
                    chosen={chosen}
                    onToggle={toggle}
                    onCreate={startNaming}
                    onManage={() => navigation.navigate("Tags")}
                    onClose={() => setIsBrowsing(false)}
                />
            )}
            {newName !== null && (
                <NewTagDialog
                    initial={newName}
                    onAdded={id => {
                        if (!chosen.includes(id)) toggle(id);
                        setNewName(null);
                    }}
                    onClose={() => setNewName(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // Its first and last rows are taller than their words, to be easy to tap.
    sections: { marginVertical: -spacing.sm },
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        columnGap: spacing.section,
    },
});
