import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { useAmounts } from "@/hooks/amounts/useAmounts";

export function AmountsLink() {
    const navigation = useNavigation();
    const isTracking = useAmounts().data?.some(amount => !amount.archived);
    return (
        <TextButton
            small
            icon={isTracking ? "tune-variant" : "plus"}
            label={
                isTracking
                    ? "Choose amounts"
                    : "Track sleep, coffee or any amount"
            }
            color={colors.sky}
            onPress={() => navigation.navigate("Amounts")}
            style={styles.link}
        />
    );
}

const styles = StyleSheet.create({
    link: { marginTop: -spacing.xs, marginBottom: -spacing.gap },
});
