import { Platform, StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { ReachButton } from "@/components/crisis/ReachButton";
import { spacing } from "@/constants/layout";
import { callUrl, textUrl } from "@/domain/crisis/crisisRegion";
import { dialable } from "@/domain/crisis/phoneNumber";
import type { PlanRow } from "@/domain/safetyPlan/plan";
import type { Reach } from "@/hooks/crisis/useReach";

type Props = { row: PlanRow; onReach: Reach };

export function PlanLine({ row: { text, phone }, onReach }: Props) {
    const number = dialable(phone);
    const whom = text ? `${text} on ${phone}` : phone;
    const button = { small: true, onReach, style: styles.way };
    return (
        <View style={styles.line}>
            {text !== "" && <Text variant="medium">{text}</Text>}
            {phone !== "" && (
                <Text variant="small" soft>
                    {phone}
                </Text>
            )}
            {number && (
                <View style={styles.ways}>
                    <ReachButton
                        {...button}
                        icon="phone"
                        label="Call"
                        spokenLabel={`Call ${whom}`}
                        url={callUrl(number)}
                    />
                    <ReachButton
                        {...button}
                        icon="message-text"
                        label="Text"
                        spokenLabel={`Text ${whom}`}
                        url={textUrl({ number }, Platform.OS)}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
    ways: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: spacing.sm,
        marginTop: spacing.sm,
    },
    way: { flexGrow: 1, maxWidth: "100%" },
});
