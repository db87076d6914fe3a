import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { IconButton } from "@/components/common/buttons/IconButton";
import { colors } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";

type Props = { onMore?: () => void; children: ReactNode };

export function CoachBubble({ onMore, children }: Props) {
    const isLargeText = useIsLargeText();
    return (
        <View style={styles.row}>
            {!isLargeText && <MoodFace mood="good" size={34} />}
            <View style={[styles.bubble, !isLargeText && styles.besideFace]}>
                {children}
            </View>
            <View style={styles.more}>
                {onMore && (
                    <IconButton
                        icon="dots-horizontal"
                        label="Copy or report this AI reply"
                        size={20}
                        color={colors.notChosen}
                        onPress={onMore}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "flex-end" },
    bubble: {
        flexShrink: 1,
        paddingHorizontal: 14,
        paddingVertical: spacing.gap,
        borderRadius: radius.button,
        borderBottomLeftRadius: spacing.xs,
        backgroundColor: colors.card,
    },
    besideFace: { marginLeft: spacing.sm },
    more: { width: sizes.touch },
});
