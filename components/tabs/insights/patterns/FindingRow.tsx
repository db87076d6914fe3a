import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Pill } from "@/components/common/chip/Pill";
import { IconDisc } from "@/components/common/icon/IconDisc";
import { Text } from "@/components/common/text/Text";
import { sizes, spacing } from "@/constants/layout";
import type { Subject } from "@/domain/patterns/report/subject";
import { useIsLargeText } from "@/hooks/contexts";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { iconOf } from "./patternLook";

type Props = {
    subject: Subject;
    name: string;
    /** Replaces the name for a screen reader, which may not have heard the heading above. */
    spokenName?: string;
    detail: string;
    color: string;
    pill: { label: string; color: string };
};

export function useHasRowIcons(): boolean {
    const isLargeText = useIsLargeText();
    const isNarrow = useIsNarrow();
    return !isLargeText && !isNarrow;
}

/** One line of the list of findings. It opens that pattern's page. */
export function FindingRow({
    subject,
    name,
    spokenName = name,
    detail,
    color,
    pill,
}: Props) {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const hasIcon = useHasRowIcons();
    return (
        <Touchable
            label={`${spokenName}. ${pill.label}. ${detail}`}
            onPress={() => navigation.navigate("Pattern", { id: subject.id })}
            style={styles.row}
        >
            {hasIcon && (
                <IconDisc name={iconOf(subject)} color={color} size={40} />
            )}
            <View style={styles.words}>
                <View style={[styles.top, isLargeText && styles.stacked]}>
                    <Text variant="strong" style={styles.name}>
                        {name}
                    </Text>
                    <Pill {...pill} />
                </View>
                <Text variant="small" soft>
                    {detail}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
        paddingVertical: spacing.xs,
    },
    words: { flex: 1 },
    top: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.sm,
    },
    stacked: { flexWrap: "wrap" },
    name: { flexShrink: 1, minWidth: 0 },
});
