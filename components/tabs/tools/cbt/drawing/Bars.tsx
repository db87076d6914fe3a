import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { colors, tint } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import type { DrawingOf } from "@/domain/cbt/content/drawing";
import { Key } from "./marks";

/** Two spans of time, to compare how much of each goes to one thing. */
export function Bars({ marks, bars }: DrawingOf<"bars">) {
    const [gaps, subject] = marks;
    return (
        <>
            {bars.map(({ label, stretches }) => (
                <View key={label} style={styles.span}>
                    <Text variant="smallStrong">{label}</Text>
                    <View
                        style={[
                            styles.bar,
                            { backgroundColor: tint(colors[gaps.tone], 0.3) },
                        ]}
                    >
                        {stretches.map(([from, to]) => (
                            <View
                                key={from}
                                style={[
                                    styles.stretch,
                                    {
                                        left: `${from}%`,
                                        width: `${to - from}%`,
                                        backgroundColor: colors[subject.tone],
                                    },
                                ]}
                            />
                        ))}
                    </View>
                </View>
            ))}
            <Key inline marks={[subject, gaps]} />
        </>
    );
}

const styles = StyleSheet.create({
    span: { gap: 6, marginBottom: spacing.sm },
    bar: { height: 44, borderRadius: radius.small },
    stretch: { position: "absolute", top: 5, bottom: 5, borderRadius: 7 },
});
