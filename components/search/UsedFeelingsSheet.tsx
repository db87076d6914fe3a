import { useState } from "react";
import { Button } from "@/components/common/buttons/Button";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { SearchField } from "@/components/common/field/SearchField";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Loaded } from "@/components/common/states/Loaded";
import { Text } from "@/components/common/text/Text";
import { listFeelingUses } from "@/database/repositories/feelings";
import { moodEntries } from "@/database/schema/records";
import { eachFeelingOnce } from "@/domain/feelings/feelingChoice";
import { matchesSearch } from "@/domain/text/search";
import { useRecords } from "@/hooks/records/useRecords";

type Props = {
    chosen: string[];
    onToggle: (feeling: string) => void;
    onClose: () => void;
};

/** Offers every feeling that the user has used, most used first. */
export function UsedFeelingsSheet({ chosen, onToggle, onClose }: Props) {
    const [search, setSearch] = useState("");
    const used = useRecords({
        key: ["usedFeelings"],
        from: [moodEntries],
        read: async db =>
            eachFeelingOnce((await listFeelingUses(db)).map(use => use.word)),
    });
    const found = used.data?.filter(word => matchesSearch(word, search)) ?? [];

    return (
        <Sheet
            tall
            title="Feelings"
            footer={<Button label="Done" onPress={onClose} />}
            onClose={onClose}
        >
            <SearchField
                label="Search feelings"
                value={search}
                onChangeText={setSearch}
            />
            <Loaded query={used}>
                {all =>
                    found.length > 0 ? (
                        <ChipGroup label="Feelings">
                            {found.map(word => (
                                <Chip
                                    key={word}
                                    label={word}
                                    selected={chosen.includes(word)}
                                    onPress={() => onToggle(word)}
                                />
                            ))}
                        </ChipGroup>
                    ) : (
                        <Text soft>
                            {all.length > 0
                                ? "No check-in has that feeling."
                                : "Feelings appear here once you add one to a check-in."}
                        </Text>
                    )
                }
            </Loaded>
        </Sheet>
    );
}
