import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { MoodPicker } from "@/components/tabs/home/checkIn/MoodPicker";
import { AllTagsSheet } from "@/components/tabs/home/tags/AllTagsSheet";
import { TagChip } from "@/components/tabs/home/tags/TagChip";
import { spacing } from "@/constants/layout";
import type { CheckInFilter } from "@/database/repositories/moodEntries";
import { toggled } from "@/domain/lists/toggled";
import { useRankedTags } from "@/hooks/tags/useRankedTags";
import { useTags } from "@/hooks/tags/useTags";

type Props = {
    filter: CheckInFilter;
    onChange: (changes: Partial<CheckInFilter>) => void;
};

export function SearchFilters({ filter: { moods, tagIds }, onChange }: Props) {
    const [isBrowsing, setIsBrowsing] = useState(false);
    const { data: tags = [] } = useTags();
    const ranked = useRankedTags({ enabled: isBrowsing });
    const toggleTag = (id: string) => onChange({ tagIds: toggled(tagIds, id) });

    return (
        <View style={styles.filters}>
            <MoodPicker
                multiple
                small
                chosen={moods}
                onPress={mood => onChange({ moods: toggled(moods, mood) })}
            />
            <ChipGroup label="Tags">
                <Chip
                    icon="tag-outline"
                    label="Filter by tag"
                    onPress={() => setIsBrowsing(true)}
                />
                {tags
                    .filter(tag => tagIds.includes(tag.id))
                    .map(tag => (
                        <TagChip
                            key={tag.id}
                            tag={tag}
                            chosen={tagIds}
                            onToggle={toggleTag}
                        />
                    ))}
            </ChipGroup>
            {isBrowsing && !ranked.isPending && (
                <AllTagsSheet
                    tags={ranked.data ?? tags}
                    chosen={tagIds}
                    onToggle={toggleTag}
                    onClose={() => setIsBrowsing(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    filters: { gap: spacing.gap, paddingBottom: spacing.sm },
});
