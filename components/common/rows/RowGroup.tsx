import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";

type Props = { title?: string; children: ReactNode };

/** Rows on one card, with a line between them. */
export function RowGroup({ title, children }: Props) {
    return (
        <View style={styles.group}>
            {title ? <SectionTitle title={title} /> : null}
            <View style={styles.card}>
                <View style={styles.rows}>
                    {Children.map(
                        children,
                        child =>
                            child && <View style={styles.row}>{child}</View>
                    )}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: spacing.sm },
    card: {
        overflow: "hidden",
        borderRadius: radius.card,
        backgroundColor: colors.card,
    },
    // Tucks the first row's line out of sight.
    rows: { marginTop: -1 },
    row: { borderTopWidth: 1, borderTopColor: colors.raised },
});
