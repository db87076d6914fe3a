import { StyleSheet } from "react-native";
import { SegmentedControl } from "@/components/common/segmented/SegmentedControl";
import { journalTypes } from "@/constants/journalTypes";
import { spacing } from "@/constants/layout";
import {
    JOURNAL_TYPES,
    type JournalType,
} from "@/domain/entities/journalEntry";

type Props = {
    value: JournalType | null;
    onChange: (type: JournalType | null) => void;
};

const OPTIONS = [
    { value: null, label: "All" },
    ...JOURNAL_TYPES.map(value => ({
        value,
        label: journalTypes[value].plural,
    })),
];

export function TypeFilter(props: Props) {
    return (
        <SegmentedControl
            label="Entries to show"
            options={OPTIONS}
            style={styles.filter}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    filter: { marginBottom: spacing.gap },
});
