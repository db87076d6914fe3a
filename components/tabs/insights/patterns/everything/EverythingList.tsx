import { useState } from "react";
import { Scene } from "@/components/common/art/Scene";
import { SearchField } from "@/components/common/field/SearchField";
import { RowList } from "@/components/common/rows/RowList";
import { SegmentedControl } from "@/components/common/segmented/SegmentedControl";
import { EmptyState } from "@/components/common/states/EmptyState";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { Text } from "@/components/common/text/Text";
import { TestedTagNotice } from "@/components/tabs/insights/experiments/TestedTagNotice";
import { HarderDaysCaution } from "@/components/tabs/insights/patterns/HarderDaysCaution";
import { ofKind } from "@/domain/patterns/report/listWording";
import {
    goesWithHarderDays,
    type Pattern,
} from "@/domain/patterns/report/patternReport";
import { formatR } from "@/domain/patterns/report/patternWording";
import type { Subject } from "@/domain/patterns/report/subject";
import { matchesSearch } from "@/domain/text/search";
import { EverythingRow } from "./EverythingRow";

type Props = { patterns: Pattern[]; firstKind?: Subject["kind"] };

const KINDS = [
    { value: "tag", label: "Tags" },
    { value: "amount", label: "Amounts" },
    { value: "health", label: "Health" },
] as const;

const NOTES = {
    tag: "Your average mood with each tag, from your whole journal.",
    amount: "From every day in your journal that has a value.",
    health: "From every day with both a check-in and a reading.",
};

/** A list this short is read faster than it is searched. */
const SHORT_LIST = 10;

/** Tags, amounts and health values, one kind at a time. */
export function EverythingList({ patterns, firstKind = "tag" }: Props) {
    const [kind, setKind] = useState(firstKind);
    const [typed, setTyped] = useState("");
    const kinds = KINDS.filter(({ value }) => ofKind(patterns, value).length);
    const listed = ofKind(patterns, kind);
    const isSearchable = listed.length > SHORT_LIST;
    const words = isSearchable ? typed : "";
    const found = listed.filter(({ subject }) =>
        matchesSearch(subject.name, words)
    );
    const hasR = listed.some(({ sameDay }) => formatR(sameDay));
    const archived = found.filter(({ factor }) => factor.archived);

    return (
        <>
            {kinds.length > 1 && (
                <SegmentedControl
                    label="Kind"
                    options={kinds}
                    value={kind}
                    onChange={setKind}
                />
            )}
            {isSearchable && (
                <SearchField
                    label={kind === "tag" ? "Find a tag" : "Find an amount"}
                    value={typed}
                    onChangeText={setTyped}
                />
            )}
            <RowList<Pattern>
                key={kind}
                search={words}
                items={[
                    ...found.filter(({ factor }) => !factor.archived),
                    ...(archived.length > 0
                        ? [<SectionTitle key="archived" title="Archived" />]
                        : []),
                    ...archived,
                ]}
                keyOf={({ subject }) => subject.id}
                note={
                    <>
                        <Text variant="small" soft maxScale={1.4}>
                            {NOTES[kind]}
                            {hasR &&
                                " Pearson r runs from −1, with harder days, to +1, with better ones."}
                        </Text>
                        {kind === "tag" && <TestedTagNotice />}
                        {listed.some(goesWithHarderDays) && (
                            <HarderDaysCaution />
                        )}
                    </>
                }
                empty={
                    <EmptyState
                        art={<Scene name="noPatternFound" />}
                        title="Nothing matches"
                        action={{
                            label: "Clear the search",
                            onPress: () => setTyped(""),
                        }}
                    />
                }
            >
                {pattern => <EverythingRow pattern={pattern} />}
            </RowList>
        </>
    );
}
