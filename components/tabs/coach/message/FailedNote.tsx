import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Problem } from "@/components/common/text/Problem";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

type Props = {
    problem: string;
    canRetry: boolean;
    onRetry: () => void;
    onMore: () => void;
};

export function FailedNote({ problem, canRetry, onRetry, onMore }: Props) {
    return (
        <View style={styles.note}>
            <Problem message={problem} />
            <View style={styles.actions}>
                <IconButton
                    icon="dots-horizontal"
                    label="Copy or delete this message"
                    color={colors.textSoft}
                    onPress={onMore}
                />
                <Button
                    small
                    tone="secondary"
                    icon="refresh"
                    label="Retry"
                    disabled={!canRetry}
                    onPress={onRetry}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    note: {
        alignSelf: "flex-end",
        alignItems: "flex-end",
        maxWidth: "86%",
        gap: spacing.sm,
        marginTop: -spacing.xs,
    },
    actions: { flexDirection: "row", gap: spacing.xs },
});
