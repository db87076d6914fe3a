import { useQuery } from "@tanstack/react-query";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Frog } from "@/components/common/art/Frog";
import { Button } from "@/components/common/buttons/Button";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { messageFor } from "@/domain/errors/Refusal";
import { useServices } from "@/hooks/contexts";
import { PlanPicker } from "./PlanPicker";

type Props = { withArt: boolean };

/** The store's plans, or why they are not here yet. */
export function Offerings({ withArt }: Props) {
    const { purchases } = useServices();
    const {
        data: plans,
        error,
        refetch,
    } = useQuery({
        queryKey: ["offerings"],
        queryFn: () => purchases.getOfferings(),
        // The prices are asked for again each time that the paywall opens.
        gcTime: 0,
    });
    if (plans) return <PlanPicker plans={plans} />;

    return (
        <Card style={styles.card}>
            {withArt && <Frog pose="calm" size={76} />}
            <Text soft center aria-live="polite">
                {error
                    ? messageFor(error, "The prices didn't load.")
                    : "Asking the store for its prices"}
            </Text>
            {error ? (
                <Button
                    small
                    tone="secondary"
                    icon="refresh"
                    label="Try again"
                    onPress={() => void refetch()}
                />
            ) : (
                <ActivityIndicator color={colors.moon} aria-hidden />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.gap,
    },
});
