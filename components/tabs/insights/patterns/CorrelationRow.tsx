import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { formatR } from "@/domain/patterns/report/patternWording";
import { describeStanding } from "@/domain/patterns/report/reasoning";
import { RULES } from "@/domain/patterns/rules";
import { useIsLargeText } from "@/hooks/contexts";
import { directionColorOf, iconOf, tierColorOf } from "./patternLook";

type Props = { pattern: Pattern };

/** The bar's length at an r of 1. */
const REACH = 28;

/** A tag or health value with its r and label, and the next day's if that is a headline. */
export function CorrelationRow({ pattern }: Props) {
    const { subject, sameDay, nextDay } = pattern;
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const shownR = formatR(sameDay);
    const spoken = [
        subject.name,
        describeStanding(pattern, sameDay),
        shownR && `r ${shownR}`,
        nextDay && describeStanding(pattern, nextDay),
    ];
    const color = directionColorOf(sameDay);
    const length = REACH * (sameDay.r ?? 0);
    const bar = {
        left: REACH + Math.min(0, length),
        width: Math.abs(length),
        backgroundColor: color,
    };

    return (
        <Touchable
            label={spoken.filter(Boolean).join(", ")}
            onPress={() => navigation.navigate("Pattern", { id: subject.id })}
            style={styles.row}
        >
            {!isLargeText && (
                <Icon
                    name={iconOf(subject)}
                    size={20}
                    color={directionColorOf(pattern.lead)}
                />
            )}
            <View style={styles.words}>
                <Text variant="medium">{subject.name}</Text>
                {[sameDay, nextDay].map(
                    finding =>
                        finding && (
                            <Text
                                key={finding.lag}
                                variant="caption"
                                color={tierColorOf(finding)}
                            >
                                {describeStanding(pattern, finding)}
                            </Text>
                        )
                )}
            </View>
            {sameDay.status === "need-more-data" && (
                <Text variant="caption" soft maxScale={1.5}>
                    {sameDay.n} / {RULES.minDays} days
                </Text>
            )}
            {shownR !== null && (
                <View style={styles.figure}>
                    <Text variant="smallStrong" color={color} maxScale={1.5}>
                        r {shownR}
                    </Text>
                    <View style={styles.track}>
                        <View style={[styles.bar, bar]} />
                        <View style={styles.zero} />
                    </View>
                </View>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
        paddingHorizontal: spacing.card,
        paddingVertical: 10,
    },
    words: { flex: 1 },
    figure: { alignItems: "center", gap: 5 },
    track: {
        width: 2 * REACH,
        borderRadius: radius.round,
        backgroundColor: colors.line,
    },
    bar: { height: 4 },
    zero: {
        position: "absolute",
        left: REACH - 0.5,
        top: -2,
        width: 1,
        height: 8,
        backgroundColor: colors.notChosen,
    },
});
