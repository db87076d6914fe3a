import { type Control, useController } from "react-hook-form";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { journalTypes } from "@/constants/journalTypes";
import { JOURNAL_TYPES } from "@/domain/entities/journalEntry";
import type { JournalForm } from "@/domain/journal/journalForm";

type Props = { control: Control<JournalForm> };

export function TypePicker({ control }: Props) {
    const { field } = useController({ control, name: "type" });
    return (
        <ChipGroup single label="Type of entry">
            {JOURNAL_TYPES.map(type => (
                <Chip
                    key={type}
                    single
                    label={journalTypes[type].label}
                    color={journalTypes[type].color}
                    selected={type === field.value}
                    onPress={() => field.onChange(type)}
                />
            ))}
        </ChipGroup>
    );
}
