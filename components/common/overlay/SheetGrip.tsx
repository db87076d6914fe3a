import { StyleSheet, View } from "react-native";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";

/** A sheet's rounded top, by which it is pulled down. */
export function SheetGrip() {
    return (
        <View style={styles.top}>
            <View style={styles.grip} />
        </View>
    );
}

const styles = StyleSheet.create({
    top: {
        height: radius.sheet,
        alignItems: "center",
        paddingTop: spacing.gap,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.background,
    },
    grip: {
        width: 40,
        height: 4,
        borderRadius: radius.round,
        backgroundColor: colors.notChosen,
    },
});
