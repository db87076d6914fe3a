import { Button } from "@/components/common/buttons/Button";
import { Sheet } from "@/components/common/overlay/Sheet";
import { CheckRow } from "@/components/common/rows/CheckRow";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SwitchRow } from "@/components/common/rows/SwitchRow";
import { SegmentedControl } from "@/components/common/segmented/SegmentedControl";
import { Text } from "@/components/common/text/Text";
import {
    EVERYTHING,
    RECORD_TYPE_LABELS,
    RECORD_TYPES,
    type RecordCounts,
    type RecordType,
} from "@/domain/export/scope";
import { formatCount } from "@/domain/text/wording";
import type { ExportContents } from "@/hooks/export/useExport";

type Props = {
    contents: ExportContents;
    counts: RecordCounts;
    onChange: (contents: ExportContents) => void;
    onClose: () => void;
};

const PRESETS: { label: string; value: ExportContents }[] = [
    { label: "Everything", value: EVERYTHING },
    {
        label: "Moods and tags only",
        value: { types: ["MoodEntry"], notes: false },
    },
];

export function ContentsSheet({ contents, counts, onChange, onClose }: Props) {
    const { types, notes } = contents;
    const preset = PRESETS.find(
        ({ value }) =>
            value.notes === notes && value.types.join() === types.join()
    );
    const include = (type: RecordType, isIncluded: boolean) =>
        onChange({
            notes,
            types: RECORD_TYPES.filter(each =>
                each === type ? isIncluded : types.includes(each)
            ),
        });

    return (
        <Sheet
            title="What to include"
            onClose={onClose}
            footer={<Button label="Done" onPress={onClose} />}
        >
            <SegmentedControl
                label="Quick choices"
                options={PRESETS}
                value={preset?.value ?? contents}
                onChange={onChange}
            />
            <RowGroup>
                <SwitchRow
                    title="Notes and other writing"
                    detail={
                        notes
                            ? "Included, word for word"
                            : "No notes, entry text, messages or answers"
                    }
                    value={notes}
                    onChange={isOn => onChange({ types, notes: isOn })}
                />
            </RowGroup>
            <RowGroup>
                {RECORD_TYPES.map(type => (
                    <CheckRow
                        key={type}
                        label={RECORD_TYPE_LABELS[type]}
                        value={formatCount(counts[type])}
                        isChecked={types.includes(type)}
                        onChange={isIncluded => include(type, isIncluded)}
                    />
                ))}
            </RowGroup>
            <Text variant="caption" soft center>
                The coach's memory and your safety plan are left out unless you
                export everything. A conversation loses its cards of unticked
                records, but the coach's replies may still speak of them.
            </Text>
        </Sheet>
    );
}
