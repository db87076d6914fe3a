import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";

type Props = { children: ReactNode };

/** Cards side by side, or one under another when text is large. */
export function EqualColumns({ children }: Props) {
    const isRow = !useIsLargeText();
    return (
        <View style={[styles.columns, isRow && styles.row]}>
            {Children.map(children, child => (
                <View style={isRow && styles.column}>{child}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    columns: { alignSelf: "stretch", gap: spacing.sm },
    row: { flexDirection: "row" },
    column: { flex: 1 },
});
