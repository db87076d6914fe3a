import { useState } from "react";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { SearchField } from "@/components/common/field/SearchField";
import { RowList } from "@/components/common/rows/RowList";
import { EmptyState } from "@/components/common/states/EmptyState";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { R_NOTE } from "@/domain/patterns/report/patternWording";
import { matchesSearch } from "@/domain/text/search";
import { CorrelationRow } from "./CorrelationRow";

type Props = { patterns: Pattern[] };

export function PatternSearch({ patterns }: Props) {
    const [words, setWords] = useState("");
    const found = patterns.filter(({ subject }) =>
        matchesSearch(subject.name, words)
    );

    return (
        <>
            <SearchField
                label="Find a tag"
                value={words}
                onChangeText={setWords}
            />
            <RowList
                search={words}
                items={found}
                keyOf={({ subject }) => subject.id}
                note={R_NOTE}
                empty={
                    <EmptyState
                        art={<FrogOnPad pose="okay" icon="magnify" />}
                        title="No tag matches"
                        action={{
                            label: "Clear the search",
                            onPress: () => setWords(""),
                        }}
                    />
                }
            >
                {pattern => <CorrelationRow pattern={pattern} />}
            </RowList>
        </>
    );
}
