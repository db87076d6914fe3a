import { StyleSheet } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { ClearOfToasts } from "@/components/common/toast/ClearOfToasts";
import { colors, tint } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";
import type { RiskAssessment } from "@/domain/risk/assessRisk";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useAnnounce } from "@/hooks/phone/useAnnounce";

type Props = { risk: RiskAssessment };

const MESSAGE = "That sounds heavy.";
const ACTION = "Open Crisis help";
const SPOKEN = `${MESSAGE} ${ACTION}`;

/** A quiet way to the crisis card. It draws nothing when there is no risk. */
export function HelpLink({ risk }: Props) {
    const help = useHelp();
    useAnnounce(risk.level === "none" ? null : SPOKEN);
    if (risk.level === "none") return null;

    return (
        <ClearOfToasts>
            <Touchable
                label={SPOKEN}
                onPress={() => help.openCard(risk)}
                style={styles.link}
            >
                <Icon name="lifebuoy" size={18} color={colors.rose} />
                <Text variant="small" maxScale={1.4} style={styles.words}>
                    {MESSAGE}{" "}
                    <Text
                        variant="smallStrong"
                        maxScale={1.4}
                        color={colors.rose}
                    >
                        {ACTION}
                    </Text>
                </Text>
            </Touchable>
        </ClearOfToasts>
    );
}

const styles = StyleSheet.create({
    link: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.gap,
        paddingVertical: spacing.xs,
        borderRadius: radius.control,
        backgroundColor: tint(colors.rose, 0.1),
    },
    words: { flexShrink: 1 },
});
