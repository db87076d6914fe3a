import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Problem } from "@/components/common/text/Problem";
import { CrisisHelpButton } from "@/components/crisis/CrisisHelpButton";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { RelayFailure } from "@/domain/relay/RelayError";

type Props = {
    problem: string;
    reason: RelayFailure | undefined;
    canRetry: boolean;
    onRetry: () => void;
    onMore: () => void;
};

/** For these failures the coach will not answer, so Crisis help is offered. */
const TURNED_AWAY = new Set<Props["reason"]>(["refused", "unconfirmed"]);

export function FailedNote({
    problem,
    reason,
    canRetry,
    onRetry,
    onMore,
}: Props) {
    const navigation = useNavigation();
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
            {TURNED_AWAY.has(reason) && (
                <CrisisHelpButton
                    onPress={() => navigation.navigate("Crisis")}
                />
            )}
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
