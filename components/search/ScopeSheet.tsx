import { OptionCard } from "@/components/common/card/OptionCard";
import { Sheet } from "@/components/common/overlay/Sheet";
import type { SearchScope } from "@/domain/search/searchFilter";

type Props = {
    scope: SearchScope;
    onChoose: (scope: SearchScope) => void;
    onClose: () => void;
};

export const SCOPE_NAMES: Record<SearchScope, string> = {
    everything: "Check-ins and entries",
    checkIns: "Check-ins",
    entries: "Entries",
    gratitude: "Gratitude entries",
    reflection: "Reflection entries",
    goal: "Goal entries",
};

export function ScopeSheet({ scope, onChoose, onClose }: Props) {
    return (
        <Sheet title="Kind" onClose={onClose}>
            {(Object.keys(SCOPE_NAMES) as SearchScope[]).map(each => (
                <OptionCard
                    key={each}
                    title={SCOPE_NAMES[each]}
                    selected={each === scope}
                    onPress={() => {
                        onChoose(each);
                        onClose();
                    }}
                />
            ))}
        </Sheet>
    );
}
