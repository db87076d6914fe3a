import { useState } from "react";
import { OptionCard } from "@/components/common/card/OptionCard";
import { SearchField } from "@/components/common/field/SearchField";
import { Sheet } from "@/components/common/overlay/Sheet";
import { CRISIS_REGIONS } from "@/data/crisisRegions";
import { matchesSearch } from "@/domain/text/search";

type Props = {
    chosen?: string;
    onChoose: (code: string) => void;
    onClose: () => void;
};

const COUNTRIES = CRISIS_REGIONS.map(({ code, name, otherNames = [] }) => ({
    code,
    name: name.replace(/^the /, ""),
    searched: [code, name, ...otherNames].join(" "),
}));
const ELSEWHERE = { code: "ZZ", name: "Somewhere else" };

export function CountrySheet({
    chosen = ELSEWHERE.code,
    onChoose,
    onClose,
}: Props) {
    const [search, setSearch] = useState("");
    const found = COUNTRIES.filter(({ searched }) =>
        matchesSearch(searched, search)
    );

    return (
        <Sheet tall title="Where are you?" onClose={onClose}>
            <SearchField
                label="Country name"
                value={search}
                onChangeText={setSearch}
            />
            {[...found, ELSEWHERE].map(({ code, name }) => (
                <OptionCard
                    key={code}
                    title={name}
                    selected={code === chosen}
                    onPress={() => {
                        onChoose(code);
                        onClose();
                    }}
                />
            ))}
        </Sheet>
    );
}
