import { StyleSheet, View } from "react-native";
import { Lily } from "@/components/common/art/Lily";
import { Card } from "@/components/common/card/Card";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { PaywallReason } from "@/domain/pro/feature";

type Props = { title?: string; reason?: PaywallReason; withArt: boolean };

const FIRST_LINES: Record<PaywallReason, string> = {
    insights: "See what goes with your better days.",
    experiments: "Find out whether a small habit lifts your day.",
    reports: "Look back on each week, in one page.",
    health: "See how sleep and steps go with your mood.",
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
    { text: "Patterns between mood and habits", reasons: ["insights"] },
    { text: "Experiments to test a habit", reasons: ["experiments"] },
    {
        text: "Unlimited coach and journal",
        reasons: ["unlimitedCoach", "unlimitedJournal", "anotherInsight"],
    },
    { text: "All four CBT programmes", reasons: ["allSessions"] },
    { text: "Weekly reports", reasons: ["reports"] },
    { text: "Steps, sleep and heart rate", reasons: ["health"] },
    { text: "Export and priority support", reasons: ["export", "support"] },
];

export function ProPitch({ title, reason, withArt }: Props) {
    return (
        <>
            <View style={styles.hero}>
                {withArt && <Lily size={104} />}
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
            <Card>
                {BENEFITS.map(({ text, reasons }) => (
                    <View key={text} style={styles.benefit}>
                        <Icon
                            name="check-circle"
                            size={20}
                            color={colors.mint}
                        />
                        <Text
                            variant={
                                reason && reasons.includes(reason)
                                    ? "strong"
                                    : "body"
                            }
                            style={styles.words}
                        >
                            {text}
                        </Text>
                    </View>
                ))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    hero: { alignItems: "center", gap: spacing.xs },
    benefit: { flexDirection: "row", alignItems: "center", gap: 10 },
    words: { flex: 1 },
});
