import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { MoodPicker } from "@/components/tabs/home/checkIn/MoodPicker";
import { AllTagsSheet } from "@/components/tabs/home/tags/AllTagsSheet";
import { TagChip } from "@/components/tabs/home/tags/TagChip";
import { spacing } from "@/constants/layout";
import { tagLabel } from "@/domain/entities/activityTag";
import { toggled } from "@/domain/lists/toggled";
import { describeDates, type Found } from "@/domain/search/foundWording";
import {
    findsCheckIns,
    type SearchFilter,
    tagsNamedBy,
} from "@/domain/search/searchFilter";
import { useToday } from "@/hooks/contexts";
import { useTags } from "@/hooks/tags/useTags";
import { SCOPE_NAMES, ScopeSheet } from "./ScopeSheet";
import { SearchDatesSheet } from "./SearchDatesSheet";
import { UsedFeelingsSheet } from "./UsedFeelingsSheet";

type Props = {
    filter: SearchFilter;
    found: Found | null;
    onChange: (changes: Partial<SearchFilter>) => void;
};

type SheetName = "Feeling" | "Tag" | "Dates" | "Kind";

export function SearchFilters({ filter, found, onChange }: Props) {
    const { scope, moods, feelings, tagIds, dates } = filter;
    const today = useToday();
    const [sheet, setSheet] = useState<SheetName | null>(null);
    const { data: tags = [] } = useTags();
    const hasCheckIns = findsCheckIns(filter);
    const sheets: SheetName[] = hasCheckIns
        ? ["Feeling", "Tag", "Dates", "Kind"]
        : ["Dates", "Kind"];
    const close = () => setSheet(null);
    const toggleTag = (id: string) => onChange({ tagIds: toggled(tagIds, id) });
    const toggleFeeling = (word: string) =>
        onChange({ feelings: toggled(feelings, word) });

    const checkInChips = (
        <>
            {feelings.map(word => (
                <Chip
                    selected
                    key={word}
                    label={word}
                    onPress={() => toggleFeeling(word)}
                />
            ))}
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
            {tagsNamedBy(filter, tags).map(tag => (
                <Chip
                    key={tag.id}
                    icon="plus"
                    label={`Tagged ${tagLabel(tag)}`}
                    onPress={() =>
                        onChange({ words: "", tagIds: [...tagIds, tag.id] })
                    }
                />
            ))}
        </>
    );

    return (
        <View style={styles.filters}>
            {hasCheckIns && (
                <MoodPicker
                    multiple
                    small
                    chosen={moods}
                    onPress={mood => onChange({ moods: toggled(moods, mood) })}
                />
            )}
            <ChipGroup label="Filters">
                {sheets.map(name => (
                    <Chip
                        key={name}
                        label={name}
                        spokenLabel={`Filter by ${name.toLowerCase()}`}
                        onPress={() => setSheet(name)}
                    />
                ))}
                {scope !== "everything" && (
                    <Chip
                        selected
                        label={SCOPE_NAMES[scope]}
                        onPress={() => onChange({ scope: "everything" })}
                    />
                )}
                {dates && (
                    <Chip
                        selected
                        icon="calendar"
                        label={describeDates(dates, today)}
                        onPress={() => onChange({ dates: null })}
                    />
                )}
                {hasCheckIns && checkInChips}
            </ChipGroup>
            {sheet === "Feeling" && (
                <UsedFeelingsSheet
                    chosen={feelings}
                    onToggle={toggleFeeling}
                    onClose={close}
                />
            )}
            {sheet === "Tag" && (
                <AllTagsSheet
                    tags={tags}
                    chosen={tagIds}
                    onToggle={toggleTag}
                    onClose={close}
                />
            )}
            {sheet === "Dates" && (
                <SearchDatesSheet
                    dates={dates}
                    found={found}
                    onChange={chosen => onChange({ dates: chosen })}
                    onClose={close}
                />
            )}
            {sheet === "Kind" && (
                <ScopeSheet
                    scope={scope}
                    onChoose={chosen => onChange({ scope: chosen })}
                    onClose={close}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    filters: { gap: spacing.gap, paddingBottom: spacing.xs },
});
