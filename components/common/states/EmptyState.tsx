import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Button } from "@/components/common/buttons/Button";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";

type Props = {
    title: string;
    message?: string;
    /** The resting frog, unless another drawing is given. */
    art?: ReactNode;
    action?: { label: string; onPress: () => void };
    children?: ReactNode;
};

/** A drawing, one line and one button. */
export function EmptyState({
    title,
    message,
    art = <FrogOnPad pose="calm" />,
    action,
    children,
}: Props) {
    return (
        <View style={styles.state}>
            {art}
            <Text variant="headline" role="heading" center>
                {title}
            </Text>
            {message ? (
                <Text soft center>
                    {message}
                </Text>
            ) : null}
            {action && <Button style={styles.action} {...action} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    state: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.gap,
        paddingVertical: spacing.sm,
    },
    action: { minWidth: 180, maxWidth: "100%", marginTop: spacing.sm },
});
