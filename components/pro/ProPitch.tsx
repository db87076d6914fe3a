import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/colors";
import { spacing } from "../../constants/layout";
import type { Feature } from "../../domain/entitlement/feature";
import { Lily } from "../common/art/Lily";
import { Card } from "../common/card/Card";
import { Icon } from "../common/icon/Icon";
import { Text } from "../common/text/Text";

type Props = {
    /** What the user was reaching for. */
    reason?: Feature;
    withArt: boolean;
    /** Goes between the first line and the list. */
    children?: ReactNode;
};

const FIRST_LINES: Record<Feature, string> = {
    insights: "See what goes with your better days.",
    reports: "Look back on each week, in one page.",
    health: "See how sleep and steps go with your mood.",
    export: "Take your records out as CSV or JSON.",
    allSessions: "Carry on with the rest of this programme.",
    unlimitedCoach:
        "That's today's free conversations. More come at midnight, or now with Pro.",
    unlimitedJournal:
        "That's this week's free entries. More come on Monday, or now with Pro.",
    support: "Write to us, and go to the front of the queue.",
};

const BENEFITS: { text: string; features: Feature[] }[] = [
    { text: "Patterns between mood and habits", features: ["insights"] },
    {
        text: "Unlimited coach and journal",
        features: ["unlimitedCoach", "unlimitedJournal"],
    },
    { text: "All four CBT programmes", features: ["allSessions"] },
    { text: "Weekly reports", features: ["reports"] },
    { text: "Steps, sleep and heart rate", features: ["health"] },
    { text: "Export and priority support", features: ["export", "support"] },
];

export function ProPitch({ reason, withArt, children }: Props) {
    return (
        <>
            <View style={styles.hero}>
                {withArt && <Lily size={104} />}
                <Text variant="title" role="heading" center>
                    Moonpond Pro
                </Text>
                <Text soft center>
                    {reason
                        ? FIRST_LINES[reason]
                        : "See what lifts you, and go deeper."}
                </Text>
            </View>
            {children}
            <Card>
                {BENEFITS.map(({ text, features }) => (
                    <View key={text} style={styles.benefit}>
                        <Icon
                            name="check-circle"
                            size={20}
                            color={colors.mint}
                        />
                        <Text
                            variant={
                                reason && features.includes(reason)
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
