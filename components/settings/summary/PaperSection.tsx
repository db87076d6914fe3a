import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { paperColors } from "@/constants/paper";
import type { Section, SummaryRow } from "@/domain/summary/summary";
import { PaperPlot } from "./PaperPlot";

const { ink, softInk, rule } = paperColors;

function PaperRow({ date, text, value, details = [] }: SummaryRow) {
    return (
        <View>
            {date ? (
                <Text variant="caption" color={softInk}>
                    {date}
                </Text>
            ) : null}
            <View style={styles.top}>
                <Text variant="caption" color={ink} style={styles.text}>
                    {text}
                </Text>
                {value ? (
                    <Text
                        variant="captionStrong"
                        color={ink}
                        style={styles.value}
                    >
                        {value}
                    </Text>
                ) : null}
            </View>
            {details.map((detail, index) => (
                <Text key={index} variant="caption" color={softInk}>
                    {detail}
                </Text>
            ))}
        </View>
    );
}

export function PaperSection({ title, plot, opening, rows, note }: Section) {
    return (
        <View style={styles.section}>
            <View style={styles.heading}>
                <Text variant="voice" role="heading" color={ink} maxScale={1.5}>
                    {title}
                </Text>
            </View>
            {plot && <PaperPlot plot={plot} />}
            {opening ? (
                <Text variant="caption" color={ink}>
                    {opening}
                </Text>
            ) : null}
            {rows.map((row, index) => (
                <PaperRow key={index} {...row} />
            ))}
            {note ? (
                <Text variant="caption" color={softInk}>
                    {note}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.xs },
    heading: { borderBottomWidth: 1, borderBottomColor: rule },
    top: { flexDirection: "row", columnGap: spacing.sm },
    text: { flex: 1, textAlign: "left" },
    value: { maxWidth: "60%", textAlign: "right" },
});
