import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors, tint } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { evidenceShareOf } from "@/domain/patterns/report/reasoning";

type Props = { pattern: Pattern };

const PHASES = [
    "moon-waxing-crescent",
    "moon-first-quarter",
    "moon-waxing-gibbous",
    "moon-full",
] as const;
const AMOUNTS = [
    "A little evidence",
    "Some evidence",
    "Nearly enough evidence",
];

/**
 * Phases of the moon that show how much evidence an early sign has. It never
 * reaches full.
 */
export function EvidenceMeter({ pattern }: Props) {
    const share = evidenceShareOf(pattern);
    if (share === null) return null;
    const reached = Math.floor(share * AMOUNTS.length);
    return (
        <View style={styles.meter}>
            <Text
                variant="smallStrong"
                color={colors.moon}
                style={styles.amount}
            >
                {AMOUNTS[reached]}
            </Text>
            {PHASES.map((phase, place) => (
                <View key={phase} style={styles.sky}>
                    <Icon
                        name={phase}
                        size={20}
                        color={
                            place <= reached
                                ? colors.moon
                                : tint(colors.notChosen, 0.5)
                        }
                    />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    meter: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    amount: { flex: 1 },
    sky: { borderRadius: radius.round, backgroundColor: colors.background },
});
