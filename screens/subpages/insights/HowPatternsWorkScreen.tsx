import { StyleSheet, View } from "react-native";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { Text } from "@/components/common/text/Text";
import { Claim } from "@/components/tabs/insights/patterns/page/Claim";
import { Point } from "@/components/tabs/insights/patterns/page/Point";
import { TierPill } from "@/components/tabs/insights/patterns/TierPill";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { RULES } from "@/domain/patterns/rules";

const STEPS = [
    {
        icon: "chart-scatter-plot",
        text: "Do they move together?",
        detail: `After ${RULES.minDays} days, each tag, amount and health value gets a Pearson r against your daily mood, from −1 to +1. Under ${RULES.minR} either way is no clear link.`,
    },
    {
        icon: "calendar-week",
        text: "Is it just the calendar?",
        detail: "Each day is compared only with the two weeks either side of it, and the rhythm of your week is taken out.",
    },
    {
        icon: "dice-multiple-outline",
        text: "Could it be luck?",
        detail: "Try enough tags and one will match by chance. So the more you have, the higher the bar.",
    },
    {
        icon: "tag-multiple-outline",
        text: "Is it something else?",
        detail: "If another tag explains it, or you tend to skip tags on hard days, Moonpond says so.",
    },
] as const;

const TIERS = [
    {
        tier: "solid",
        meaning: `Passed every test with room to spare, over at least ${RULES.solidDays} days.`,
    },
    {
        tier: "likely",
        meaning:
            "Passed the tests. It can still fade, above all in the first month or two.",
    },
    {
        tier: "possible",
        meaning:
            "Passed only narrowly, and may well be chance. In simulated journals a third of these were chance after a year, and more of them later.",
    },
    {
        tier: "early",
        meaning: "Worth watching, but it could be chance or something else.",
    },
    {
        tier: "hard-to-tell",
        meaning:
            "After half a year or more, something else may still explain it. More days alone are unlikely to settle that.",
    },
] as const;

export function HowPatternsWorkScreen() {
    return (
        <Screen header={<PageHeader title="How patterns work" />}>
            <Claim pose="calm" words="Slow to speak, so you can trust it" />
            <Text soft>
                In a month of days, almost anything can seem to go with your
                mood. Moonpond tests each link first, here on your phone.
            </Text>
            <TitledCard title="Four questions">
                {STEPS.map(step => (
                    <Point key={step.text} color={colors.mint} {...step} />
                ))}
            </TitledCard>
            <TitledCard title="Five answers">
                {TIERS.map(({ tier, meaning }) => (
                    <View key={tier} style={styles.tier}>
                        <TierPill tier={tier} />
                        <Text variant="small" soft>
                            {meaning}
                        </Text>
                    </View>
                ))}
            </TitledCard>
            <TitledCard
                title="Days in ten"
                sentence="“Good on 8 days in 10, against 5” sets the days with something against the days around them. Good includes great, and low includes awful. If counting good days would tell you little, Moonpond counts great, low or awful ones."
            />
            <TitledCard
                title="Smaller or rarer differences"
                sentence="Something that you do twice a month can lift those days and still hardly move your mood overall. Its r reads “no clear link”. If it passes the other tests, it is shown as an average."
            />
            <TitledCard
                title="Mood points"
                sentence="Awful is 1 and great is 5, so one point is one face up or down. A day's mood is the average of its check-ins."
            />
            <TitledCard
                title="How often is it wrong?"
                sentence="Of 100 simulated people whose habits did nothing to their mood, about 1 was shown a pattern after 30 days, and 14 in a year of looking each week. A real pattern often takes a few months to show."
            />
            <TitledCard
                title="A link is not a cause"
                sentence="A walk may lift your day, or a good day may get you out walking. Take a pattern as something to be curious about, never as a diagnosis or a reason to change medicine or care."
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    tier: { alignItems: "flex-start", gap: spacing.xs },
});
