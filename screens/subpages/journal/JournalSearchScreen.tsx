import { useState } from "react";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { SearchField } from "@/components/common/field/SearchField";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { EntryList } from "@/components/tabs/journal/EntryList";
import type { JournalType } from "@/domain/entities/journalEntry";

export function JournalSearchScreen() {
    const [words, setWords] = useState("");
    const [type, setType] = useState<JournalType | null>(null);
    const isFiltered = words.trim() !== "" || type !== null;

    function clear() {
        setWords("");
        setType(null);
    }

    return (
        <Screen fixed header={<PageHeader title="Search" />}>
            <SearchField
                autoFocus
                label="Search your entries"
                value={words}
                onChangeText={setWords}
            />
            <EntryList
                type={type}
                words={words}
                onChooseType={setType}
                empty={
                    <EmptyState
                        art={<FrogOnPad pose="okay" icon="magnify" />}
                        title={
                            isFiltered
                                ? "No entries match"
                                : "Nothing to search yet"
                        }
                        action={
                            isFiltered
                                ? { label: "Clear the search", onPress: clear }
                                : undefined
                        }
                    />
                }
            />
        </Screen>
    );
}
