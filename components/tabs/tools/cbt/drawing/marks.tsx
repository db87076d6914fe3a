import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import type { Mark } from "@/domain/cbt/content/drawing";
import { useTextRoom } from "@/hooks/layout/useTextRoom";

const ROOM_FOR_WORDS = 310;

/** False when text is too large to sit in a drawing. A `Key` then holds its words. */
export const useWordsFit = () => useTextRoom() >= ROOM_FOR_WORDS;

export function Disc({ mark, size = 48 }: { mark: Mark; size?: number }) {
    const backgroundColor = colors[mark.tone];
    return (
        <View
            style={[
                styles.disc,
                { width: size, height: size, backgroundColor },
            ]}
        >
            <Icon name={mark.icon} size={0.54 * size} color={colors.onAccent} />
        </View>
    );
}

export function Words({ mark, center }: { mark: Mark; center?: boolean }) {
    return (
        <View style={styles.words}>
            <Text variant="smallStrong" center={center}>
                {mark.label}
            </Text>
            {mark.detail && (
                <Text variant="small" soft center={center}>
                    {mark.detail}
                </Text>
            )}
        </View>
    );
}

/** Each mark beside its words. They share a line where they are `inline` and fit. */
export function Key({ marks, inline }: { marks: Mark[]; inline?: boolean }) {
    return (
        <View style={[styles.key, inline && styles.inline]}>
            {marks.map(mark => (
                <View key={mark.label} style={styles.row}>
                    <Disc mark={mark} size={28} />
                    <View style={styles.beside}>
                        <Words mark={mark} />
                    </View>
                </View>
            ))}
        </View>
    );
}

/** The marks' words in equal columns, under a drawing that spreads them evenly. */
export function Columns({ marks }: { marks: Mark[] }) {
    return (
        <View style={styles.columns}>
            {marks.map(mark => (
                <View key={mark.label} style={styles.column}>
                    <Words center mark={mark} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
    },
    words: { alignSelf: "stretch" },
    key: { gap: spacing.sm, columnGap: spacing.card },
    inline: { flexDirection: "row", flexWrap: "wrap" },
    row: {
        maxWidth: "100%",
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
    },
    beside: { flexShrink: 1 },
    columns: { flexDirection: "row" },
    column: { flex: 1, paddingHorizontal: 3 },
});
