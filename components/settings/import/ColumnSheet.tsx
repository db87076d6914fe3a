import { Button } from "@/components/common/buttons/Button";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { Sheet } from "@/components/common/overlay/Sheet";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SwitchRow } from "@/components/common/rows/SwitchRow";
import { Text } from "@/components/common/text/Text";
import {
    type Column,
    namesIn,
    type Role,
    type Split,
    SPLITS,
} from "@/domain/import/columns/column";
import { quoted } from "@/domain/import/text";
import { excerpt } from "@/domain/text/clip";
import { capitalise, shortList } from "@/domain/text/wording";
import { describeSamples, ROLE_LOOKS } from "./roleLooks";

type Props = {
    column: Column;
    roles: readonly Role[];
    onChange: (column: Column) => void;
    onClose: () => void;
};

const NAME_LENGTH = 60;

export function ColumnSheet({ column, roles, onChange, onClose }: Props) {
    const { name, samples, role, keepsName } = column;
    const isList = role === "tags" || role === "feelings";
    const names = new Set(
        isList ? samples.flatMap(sample => namesIn(sample, column)) : []
    );

    return (
        <Sheet
            title={excerpt(name, NAME_LENGTH)}
            onClose={onClose}
            footer={<Button label="Done" onPress={onClose} />}
        >
            <Text variant="small" soft numberOfLines={3}>
                {describeSamples(samples)}
            </Text>
            <ChipGroup single label="Read this column as">
                {roles.map(each => (
                    <Chip
                        single
                        key={each}
                        label={ROLE_LOOKS[each].label}
                        color={ROLE_LOOKS[each].color}
                        selected={each === role}
                        onPress={() => onChange({ ...column, role: each })}
                    />
                ))}
            </ChipGroup>
            <Text variant="small">{ROLE_LOOKS[role].meaning}</Text>
            {isList && (
                <>
                    <Text variant="strong">Split on</Text>
                    <ChipGroup single label="Split on">
                        {(Object.keys(SPLITS) as Split[]).map(split => (
                            <Chip
                                single
                                key={split}
                                label={capitalise(split)}
                                selected={split === column.split}
                                onPress={() => onChange({ ...column, split })}
                            />
                        ))}
                    </ChipGroup>
                </>
            )}
            {names.size > 0 && (
                <Text variant="small" soft>
                    This gives{" "}
                    {shortList(
                        [...names].map(each =>
                            quoted(excerpt(each, NAME_LENGTH))
                        )
                    )}
                    .
                </Text>
            )}
            {(role === "tags" || role === "note") && (
                <RowGroup>
                    <SwitchRow
                        title="Start with the column's name"
                        value={keepsName}
                        onChange={value =>
                            onChange({ ...column, keepsName: value })
                        }
                    />
                </RowGroup>
            )}
        </Sheet>
    );
}
