import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../../constants/layout";
import type { JournalFilter } from "../../../database/repositories/journalEntries";
import { formatRelativeDay } from "../../../domain/dates/format";
import type { JournalEntry } from "../../../domain/entities/journalEntry";
import { useToday } from "../../../hooks/app/contexts";
import {
    useJournalDrafts,
    useJournalEntries,
} from "../../../hooks/journal/useJournal";
import { Loaded } from "../../common/states/Loaded";
import { EntryCard } from "./EntryCard";

type Props = JournalFilter & { header?: ReactElement; empty: ReactNode };

export function EntryList({ type, words, header, empty }: Props) {
    const today = useToday();
    const entries = useJournalEntries({ type, words });
    const drafts = useJournalDrafts().data;
    const list = useRef<FlashListRef<JournalEntry>>(null);
    useScrollToTop(list);
    useEffect(() => list.current?.scrollToTop(), [type, words]);

    return (
        <FlashList
            ref={list}
            data={entries.isError ? [] : entries.data}
            keyExtractor={entry => entry.id}
            renderItem={({ item }) => {
                const day = formatRelativeDay(item.localDate, today);
                const isUnsaved = drafts?.some(draft => draft.id === item.id);
                return (
                    <EntryCard
                        entry={item}
                        caption={isUnsaved ? `Unsaved changes · ${day}` : day}
                        insight={item.insightOutdated ? null : item.insight}
                        isUnsaved={isUnsaved}
                        search={words}
                    />
                );
            }}
            ListHeaderComponent={header}
            ListEmptyComponent={<Loaded query={entries}>{() => empty}</Loaded>}
            onEndReached={entries.loadMore}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    // The last card scrolls clear of the Write button.
    content: { flexGrow: 1, paddingBottom: sizes.button + spacing.section },
});
