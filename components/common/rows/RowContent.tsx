import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconDisc } from "@/components/common/icon/IconDisc";
import { Text } from "@/components/common/text/Text";
import type { Glyph } from "@/constants/icons";
import { sizes, spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";
import { LargeRowTitle } from "./LargeRowTitle";

export type RowContentProps = {
    title: string;
    detail?: string;
    icon?: Glyph;
    color?: string;
    /** Shown at the row's end. */
    children?: ReactNode;
};

export const spokenRow = ({ title, detail }: RowContentProps) =>
    detail ? `${title}, ${detail}` : title;

export function RowContent({
    title,
    detail,
    icon,
    color,
    children,
}: RowContentProps) {
    const isLargeText = useIsLargeText();
    return (
        <View style={styles.row}>
            {icon && !isLargeText && (
                <IconDisc name={icon} color={color} size={40} />
            )}
            <View style={styles.words}>
                {isLargeText ? (
                    <LargeRowTitle title={title} />
                ) : (
                    <Text variant="strong">{title}</Text>
                )}
                {detail ? (
                    <Text variant="small" soft>
                        {detail}
                    </Text>
                ) : null}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.button,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.gap,
    },
    words: { flex: 1 },
});
