import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Lily } from "@/components/common/art/Lily";
import { Button } from "@/components/common/buttons/Button";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { Feature } from "@/domain/pro/feature";
import { useIsHardMoment } from "@/hooks/home/useIsHardMoment";

type Props = {
    reason: Feature;
    title: string;
    message: string;
    /** Goes above the button. */
    children?: ReactNode;
};

/** Says why something is locked. At a hard moment it explains and does not sell. */
export function ProPrompt({ reason, title, message, children }: Props) {
    const navigation = useNavigation();
    const isQuiet = useIsHardMoment();
    return (
        <Card style={styles.card}>
            <Lily size={64} closed={isQuiet} />
            <Text variant="heading" role="heading" center>
                {title}
            </Text>
            <Text variant="small" soft center>
                {message}
            </Text>
            {children}
            <Button
                small
                label="About Pro"
                tone={isQuiet ? "quiet" : "pro"}
                style={styles.button}
                onPress={() =>
                    navigation.navigate("Paywall", { reason, isAskedFor: true })
                }
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        alignItems: "center",
        padding: spacing.gutter,
        borderWidth: 1,
        borderColor: colors.line,
    },
    button: { alignSelf: "stretch", marginTop: spacing.sm },
});
