import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { directionColorOf } from "@/components/tabs/insights/patterns/patternLook";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import { colors, tint } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { testedOf } from "@/domain/patterns/finding";
import { wordingOf } from "@/domain/patterns/report/numberWording";
import {
    findingsOf,
    type Pattern,
} from "@/domain/patterns/report/patternReport";
import { formatEffect } from "@/domain/patterns/report/patternWording";

type Props = { pattern: Pattern };

/** Room left beyond the end of the widest range. */
const MARGIN = 1.1;

export function EffectCard({ pattern }: Props) {
    const { subject } = pattern;
    const effects = findingsOf(pattern).flatMap(finding => {
        const tested = testedOf(finding);
        return tested
            ? { ...tested, lag: finding.lag, color: directionColorOf(finding) }
            : [];
    });
    const lowest = MARGIN * Math.min(0, ...effects.map(({ low }) => low));
    const highest = MARGIN * Math.max(0, ...effects.map(({ high }) => high));
    const percent = (length: number) =>
        `${(100 * length) / (highest - lowest)}%` as const;
    const unit = subject.kind === "tag" ? "" : ` ${wordingOf(subject).perUnit}`;

    return (
        <TitledCard title={`How much, in mood points${unit}`}>
            {effects.map(({ lag, effect, low, high, color }) => {
                const range = {
                    left: percent(low - lowest),
                    width: percent(high - low),
                    backgroundColor: tint(color, 0.4),
                };
                return (
                    <View key={lag} accessible>
                        <View style={styles.words}>
                            <Text variant="smallMedium" style={styles.label}>
                                {lag ? "Next day" : "Same day"}
                                <Text variant="small" soft>
                                    {` · probably ${formatEffect(low, subject)}\u00A0to\u00A0${formatEffect(high, subject)}`}
                                </Text>
                            </Text>
                            <Text variant="button" color={color}>
                                {formatEffect(effect, subject)}
                            </Text>
                        </View>
                        <View style={styles.scale}>
                            <View style={styles.axis} />
                            <Text
                                aria-hidden
                                variant="caption"
                                soft
                                center
                                maxScale={1}
                                style={[
                                    styles.zero,
                                    { left: percent(-lowest) },
                                ]}
                            >
                                0
                            </Text>
                            <View style={[styles.range, range]} />
                            <View
                                style={[
                                    styles.dot,
                                    {
                                        left: percent(effect - lowest),
                                        backgroundColor: color,
                                    },
                                ]}
                            />
                        </View>
                    </View>
                );
            })}
            <Text variant="caption" soft>
                One point is one face up or down. Adjusted for weekends and good
                or hard stretches.
            </Text>
        </TitledCard>
    );
}

const DOT = 14;

const styles = StyleSheet.create({
    words: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
    label: { flex: 1 },
    scale: {
        height: 24,
        justifyContent: "center",
        marginHorizontal: spacing.xs,
    },
    axis: { height: 1, backgroundColor: colors.line },
    zero: {
        position: "absolute",
        width: DOT,
        marginLeft: -DOT / 2,
        backgroundColor: colors.card,
    },
    range: { position: "absolute", height: 10, borderRadius: radius.round },
    dot: {
        position: "absolute",
        width: DOT,
        height: DOT,
        marginLeft: -DOT / 2,
        borderRadius: radius.round,
    },
});
