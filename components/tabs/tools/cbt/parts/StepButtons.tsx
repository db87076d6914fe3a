import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { spacing } from "@/constants/layout";

type ButtonProps = ComponentProps<typeof Button>;

type Props = {
    /** Left out on the first step. */
    onBack?: () => void;
    /** Another way on, beside the main one. */
    other?: ButtonProps;
    onward: ButtonProps;
};

/** The buttons at the foot of a step. */
export function StepButtons({ onBack, other, onward }: Props) {
    return (
        <View style={styles.buttons}>
            {onBack && (
                <Button
                    label="Back"
                    tone="secondary"
                    onPress={onBack}
                    style={styles.back}
                />
            )}
            {other && (
                <Button tone="secondary" {...other} style={styles.onward} />
            )}
            <Button {...onward} style={styles.onward} />
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: "row", gap: spacing.sm },
    back: { minWidth: "30%" },
    onward: { flex: 1 },
});
