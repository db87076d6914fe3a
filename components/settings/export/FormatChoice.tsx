import { StyleSheet, View } from "react-native";
import { OptionCard } from "@/components/common/card/OptionCard";
import { spacing } from "@/constants/layout";
import type { ExportFormat } from "@/domain/export/writer";

type Props = { value: ExportFormat; onChange: (format: ExportFormat) => void };

const FORMATS = [
    {
        format: "csv",
        icon: "table",
        title: "Spreadsheets (CSV)",
        detail: "A zip with one table per record type",
    },
    {
        format: "json",
        icon: "code-json",
        title: "One file (JSON)",
        detail: "Every field, for other programs",
    },
] as const;

export function FormatChoice({ value, onChange }: Props) {
    return (
        <View role="radiogroup" aria-label="Format" style={styles.options}>
            {FORMATS.map(({ format, ...card }) => (
                <OptionCard
                    key={format}
                    selected={format === value}
                    onPress={() => onChange(format)}
                    {...card}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.gap },
});
