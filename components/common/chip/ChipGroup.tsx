import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/layout";

type Props = { label: string; single?: boolean; children: ReactNode };

export function ChipGroup({ label, single, children }: Props) {
    return (
        <View
            role={single ? "radiogroup" : "group"}
            aria-label={label}
            style={styles.group}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
