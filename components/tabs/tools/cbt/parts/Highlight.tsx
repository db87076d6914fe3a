import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { tint } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { spacing } from "@/constants/layout";

type Props = {
    icon: IconName;
    label: string;
    color: string;
    children: ReactNode;
};

/** A labelled card in the programme's colour. */
export function Highlight({ icon, label, color, children }: Props) {
    return (
        <Card
            style={[
                styles.card,
                {
                    backgroundColor: tint(color, 0.1),
                    borderColor: tint(color, 0.3),
                },
            ]}
        >
            <View style={styles.label}>
                <Icon name={icon} size={18} color={color} />
                <Text variant="smallStrong" color={color} style={styles.words}>
                    {label}
                </Text>
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignSelf: "stretch", borderWidth: 1 },
    label: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    words: { flex: 1 },
});
