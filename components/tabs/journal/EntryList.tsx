import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TabList } from "@/components/common/rows/TabList";
import { Loaded } from "@/components/common/states/Loaded";
import { sizes, spacing } from "@/constants/layout";
import type { JournalDraft } from "@/database/repositories/journalDrafts";
import { formatRelativeDay } from "@/domain/dates/format";
import type { JournalType } from "@/domain/entities/journalEntry";
import { useToday } from "@/hooks/contexts";
import {
    useJournalDrafts,
    useJournalEntries,
} from "@/hooks/journal/useJournal";
import { EntryCard } from "./EntryCard";
import { GoalList } from "./goals/GoalList";
import { TypeFilter } from "./TypeFilter";

type Props = {
    /** Every type when null. */
    type: JournalType | null;
    onChooseType: (type: JournalType | null) => void;
    /** Shown above the entries. */
    newDrafts?: JournalDraft[];
    empty: ReactNode;
};

export function EntryList({ type, onChooseType, newDrafts, empty }: Props) {
    const today = useToday();
    const entries = useJournalEntries(type);
    const drafts = useJournalDrafts().data;
    // Drafts are not read again while the editor is open, so for a moment one that
    // was just saved may still be listed.
    const unsaved = newDrafts?.filter(
        draft => !entries.data?.some(entry => entry.id === draft.id)
    );

    return (
        <TabList
            filter={type ?? ""}
            data={entries.isError ? [] : entries.data}
            keyExtractor={entry => entry.id}
            renderItem={({ item }) => {
                const day = formatRelativeDay(item.localDate, today);
                const isUnsaved = drafts?.some(
                    draft => draft.id === item.id && !draft.isNew
                );
                return (
                    <EntryCard
                        entry={item}
                        caption={isUnsaved ? `Unsaved changes · ${day}` : day}
                        insight={item.insightOutdated ? null : item.insight}
                        isUnsaved={isUnsaved}
                    />
                );
            }}
            ListHeaderComponent={
                <>
                    <TypeFilter value={type} onChange={onChooseType} />
                    {type === "goal" && <GoalList />}
                    {unsaved?.map(draft => (
                        <EntryCard
                            key={draft.id}
                            entry={draft}
                            caption="Draft"
                            isUnsaved
                        />
                    ))}
                </>
            }
            ListEmptyComponent={<Loaded query={entries}>{() => empty}</Loaded>}
            onEndReached={entries.loadMore}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    // The last card scrolls clear of the Write button.
    content: { flexGrow: 1, paddingBottom: sizes.button + spacing.section },
});
