import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Text } from "@/components/common/text/Text";
import { sizes, spacing } from "@/constants/layout";

export type HeaderBarProps = {
    title?: string;
    /** A cross in place of the back arrow. */
    close?: boolean;
    onBack: () => void;
    right?: ReactNode;
    /** A control in place of the title. */
    children?: ReactNode;
};

export function HeaderBar({
    title,
    close,
    onBack,
    right,
    children,
}: HeaderBarProps) {
    return (
        <View style={styles.bar}>
            <View style={styles.side}>
                <IconButton
                    icon={close ? "close" : "chevron-left"}
                    label={close ? "Close" : "Back"}
                    size={26}
                    onPress={onBack}
                />
            </View>
            {title ? (
                <Text
                    variant="button"
                    role="heading"
                    numberOfLines={2}
                    maxScale={1.3}
                    center
                    style={right ? styles.besideAction : styles.title}
                >
                    {title}
                </Text>
            ) : (
                children
            )}
            <View style={[styles.side, styles.right]}>{right}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        minHeight: sizes.header,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        paddingHorizontal: 10,
    },
    side: {
        flexGrow: 1,
        flexBasis: 0,
        minWidth: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
    },
    right: { justifyContent: "flex-end" },
    title: { maxWidth: "68%" },
    besideAction: { maxWidth: "56%" },
});
