import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { groupsOfCode } from "@/domain/backup/recoveryCode";
import { useIsLargeText } from "@/hooks/contexts";
import { useCopy } from "@/hooks/phone/useCopy";

type Props = { code: string };

export function RecoveryCodeCard({ code }: Props) {
    const copy = useCopy();
    const flexBasis = useIsLargeText() ? "40%" : "30%";
    const groups = groupsOfCode(code);
    const spelledOut = groups.map(group => [...group].join(" ")).join(", ");

    return (
        <Card style={styles.card}>
            <View
                accessible
                role="group"
                aria-label={`Recovery code: ${spelledOut}`}
                style={styles.groups}
            >
                {groups.map((group, index) => (
                    <View key={index} style={[styles.group, { flexBasis }]}>
                        <Text
                            variant="button"
                            maxScale={1.4}
                            style={styles.characters}
                        >
                            {group}
                        </Text>
                    </View>
                ))}
            </View>
            <TextButton
                label="Copy code"
                icon="content-copy"
                onPress={() => copy(groups.join("-"), "Code copied")}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.gap, paddingBottom: spacing.sm },
    groups: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    group: {
        flexGrow: 1,
        alignItems: "center",
        paddingVertical: spacing.card,
        borderRadius: radius.small,
        backgroundColor: colors.raised,
    },
    characters: { letterSpacing: 2 },
});
