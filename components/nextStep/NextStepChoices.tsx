import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { EqualColumns } from "@/components/common/card/EqualColumns";
import { Icon } from "@/components/common/icon/Icon";
import { Row } from "@/components/common/rows/Row";
import { Text } from "@/components/common/text/Text";
import { toolLooks } from "@/components/tabs/tools/toolLooks";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { describeNextStep } from "@/domain/nextStep/nextStepWording";
import { useIsLargeText } from "@/hooks/contexts";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import type { NextStepOffer } from "@/hooks/nextStep/useNextStep";
import { useNextStepChoices } from "@/hooks/nextStep/useNextStepChoices";

type Props = {
    offer: NextStepOffer;
    /** Whether a choice opens over this screen or in its place. */
    how: "push" | "replace";
    without?: (typeof WAYS)[number]["name"];
    onChosen?: () => void;
};

const WAYS = [
    {
        name: "untangle",
        verb: "Untangle",
        rest: "a thought",
        icon: "head-lightbulb",
        color: colors.lilac,
    },
    {
        name: "talk",
        verb: "Talk",
        rest: "it through",
        icon: "chat-processing",
        color: colors.mint,
    },
    {
        name: "write",
        verb: "Write",
        rest: "it down",
        icon: "pencil",
        color: colors.moon,
    },
] as const;

/** One calming tool, and the ways to put it into words. */
export function NextStepChoices({ offer, how, without, onChosen }: Props) {
    const choices = useNextStepChoices(offer, how);
    const isLargeText = useIsLargeText();
    const isNarrow = useIsNarrow();
    const { icon, color } = toolLooks(offer.step.tool);
    const choose = (open: (() => void) | null) => () => {
        open?.();
        onChosen?.();
    };

    return (
        <View style={styles.choices}>
            <View style={[styles.tool, { borderColor: color }]}>
                <Row
                    icon={icon}
                    color={color}
                    {...describeNextStep(offer.step)}
                    onPress={choose(choices.tool)}
                />
            </View>
            <EqualColumns>
                {WAYS.filter(
                    ({ name }) => name !== without && choices[name]
                ).map(way => (
                    <Card
                        key={way.name}
                        label={`${way.verb} ${way.rest}`}
                        onPress={choose(choices[way.name])}
                        style={isNarrow && styles.narrow}
                    >
                        {isLargeText ? (
                            <Text variant="strong">
                                {way.verb} {way.rest}
                            </Text>
                        ) : (
                            <>
                                <Icon name={way.icon} color={way.color} />
                                <View>
                                    <Text
                                        variant={
                                            isNarrow ? "smallStrong" : "strong"
                                        }
                                    >
                                        {way.verb}
                                    </Text>
                                    <Text variant="caption" soft>
                                        {way.rest}
                                    </Text>
                                </View>
                            </>
                        )}
                    </Card>
                ))}
            </EqualColumns>
        </View>
    );
}

const styles = StyleSheet.create({
    choices: { alignSelf: "stretch", gap: spacing.gap },
    tool: {
        borderRadius: radius.card,
        borderWidth: 2,
        backgroundColor: colors.card,
    },
    narrow: { padding: spacing.gap, paddingRight: spacing.xs },
});
