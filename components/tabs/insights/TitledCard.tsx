import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";

type Props = {
    title: string;
    /** Says in words what the rest of the card shows. */
    sentence?: string;
    children?: ReactNode;
};

export function TitledCard({ title, sentence, children }: Props) {
    return (
        <Card style={styles.card}>
            <View style={styles.words}>
                <Text variant="strong" role="heading">
                    {title}
                </Text>
                {sentence ? (
                    <Text variant="small" soft>
                        {sentence}
                    </Text>
                ) : null}
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.gap },
    words: { gap: 2 },
});
