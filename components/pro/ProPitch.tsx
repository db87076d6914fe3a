import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { PaywallReason } from "@/domain/pro/feature";
import { useTextScale } from "@/hooks/contexts";
import { ProSamples } from "./ProSamples";

type Props = { title?: string; reason?: PaywallReason; withSamples: boolean };

const FIRST_LINES: Record<PaywallReason, string> = {
    insights: "See what goes with your better days.",
    experiments: "Find out whether a small habit lifts your day.",
    reports: "Look back on each week, in one page.",
    health: "See how steps, sleep and heart rate go with mood.",
    export: "Share a PDF summary, or export as CSV or JSON.",
    allSessions: "Carry on with the rest of this programme.",
    unlimitedCoach:
        "That's today's free conversations. More come at midnight, or now with Pro.",
    unlimitedJournal:
        "That's this week's free entries. More come on Monday, or now with Pro.",
    anotherInsight:
        "That's this entry's free insight. With Pro, ask again as it changes.",
    support: "Write to us, and go to the front of the queue.",
};

const BENEFITS: { text: string; reasons: PaywallReason[] }[] = [
    { text: "Mood patterns", reasons: ["insights"] },
    { text: "Habit experiments", reasons: ["experiments"] },
    { text: "Unlimited coach", reasons: ["unlimitedCoach"] },
    {
        text: "Unlimited journal",
        reasons: ["unlimitedJournal", "anotherInsight"],
    },
    { text: "All CBT sessions", reasons: ["allSessions"] },
    { text: "Weekly reports", reasons: ["reports"] },
    { text: "Export", reasons: ["export"] },
    { text: "Priority support", reasons: ["support"] },
    // The longest comes last, where it has a row to itself.
    { text: "Steps, sleep and heart rate", reasons: ["health"] },
];

/** The least that a benefit needs. Two share a row where they fit. */
const BENEFIT_WIDTH = 136;

export function ProPitch({ title, reason, withSamples }: Props) {
    const flexBasis = BENEFIT_WIDTH * useTextScale();
    return (
        <>
            <View style={styles.hero}>
                {title !== undefined && (
                    <Text variant="title" role="heading" center>
                        {title}
                    </Text>
                )}
                <Text soft center>
                    {reason
                        ? FIRST_LINES[reason]
                        : "See what lifts you, and go deeper."}
                </Text>
            </View>
            {withSamples && <ProSamples reason={reason} />}
            <View style={styles.benefits}>
                {BENEFITS.map(({ text, reasons }) => (
                    <View key={text} style={[styles.benefit, { flexBasis }]}>
                        <Icon
                            name="check-circle"
                            size={16}
                            color={colors.mint}
                        />
                        <Text
                            variant={
                                reason && reasons.includes(reason)
                                    ? "smallStrong"
                                    : "smallMedium"
                            }
                            style={styles.words}
                        >
                            {text}
                        </Text>
                    </View>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    hero: { alignItems: "center", gap: spacing.xs },
    benefits: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.xs },
    benefit: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
    },
    words: { flex: 1 },
});
