import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";
import { Card } from "./Card";

type Fact = { icon: IconName; color?: string; title: string; detail: string };
type Props = {
    facts: readonly Fact[];
    /** For icons without their own. */ color?: string;
    /** Follows the facts. */ children?: ReactNode;
};

/** A few things to know, on one card. */
export function FactList({
    facts,
    color: common = colors.mint,
    children,
}: Props) {
    const isLargeText = useIsLargeText();
    return (
        <Card style={styles.card}>
            {facts.map(({ icon, color = common, title, detail }) => (
                <View key={title} style={styles.fact}>
                    {!isLargeText && <Icon name={icon} color={color} />}
                    <View style={styles.words}>
                        <Text variant="strong">{title}</Text>
                        <Text variant="small" soft>
                            {detail}
                        </Text>
                    </View>
                </View>
            ))}
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.card },
    fact: { flexDirection: "row", gap: spacing.gap },
    words: { flex: 1, gap: 2 },
});
