import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { Pill } from "@/components/common/chip/Pill";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { VISITORS } from "@/data/pond/visitors";
import type { VisitorId } from "@/domain/entities/visitor";
import { describeArrival } from "@/domain/pond/arrivals";
import { useIsLargeText } from "@/hooks/contexts";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { VisitorArt } from "./VisitorArt";

type Props = { id: VisitorId; isNew: boolean };

const WATER = ["#1D4A6B", colors.card] as const;

export function NewestVisitor({ id, isNew }: Props) {
    const { reason, line } = VISITORS[id];
    const isRow = !useIsLargeText();
    return (
        <LinearGradient
            colors={WATER}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={[styles.card, isRow && styles.row]}
        >
            <VisitorArt id={id} size={useIsNarrow() ? 76 : 104} />
            <View style={[styles.words, isRow && styles.beside]}>
                {isNew && <Pill label="New today" color={colors.moon} />}
                <Text variant="heading" role="heading" maxScale={1.6}>
                    {describeArrival(id)}
                </Text>
                <Text variant="small" soft>
                    {reason}. {line}
                </Text>
            </View>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.gap,
        padding: spacing.card,
        borderRadius: radius.card,
    },
    row: { flexDirection: "row", alignItems: "center" },
    words: { alignItems: "flex-start", gap: spacing.xs },
    beside: { flex: 1 },
});
