import { ActivityIndicator, StyleSheet } from "react-native";
import { colors } from "../../constants/colors";
import { spacing } from "../../constants/layout";
import { messageFor } from "../../domain/errors/Refusal";
import { useOfferings } from "../../hooks/pro/usePurchase";
import { Button } from "../common/buttons/Button";
import { Card } from "../common/card/Card";
import { IconDisc } from "../common/icon/IconDisc";
import { Text } from "../common/text/Text";
import { PlanPicker } from "./PlanPicker";

/** The store's plans, or why they are not here yet. */
export function Offerings() {
    const { data: plans, error, refetch } = useOfferings();
    if (plans) return <PlanPicker plans={plans} />;

    return (
        <Card style={styles.card}>
            {error ? (
                <>
                    <IconDisc name="cloud-off-outline" color={colors.sky} />
                    <Text soft center role="alert">
                        {messageFor(error, "The prices didn't load.")}
                    </Text>
                    <Button
                        small
                        tone="secondary"
                        label="Try again"
                        onPress={() => void refetch()}
                    />
                </>
            ) : (
                <>
                    <ActivityIndicator color={colors.moon} aria-hidden />
                    <Text soft center>
                        Asking the store for its prices
                    </Text>
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        minHeight: 240,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.gap,
    },
});
