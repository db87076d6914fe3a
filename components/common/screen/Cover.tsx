import { StyleSheet, View } from "react-native";
import { Frog } from "@/components/common/art/Frog";
import { colors } from "@/constants/colors";

/**
 * Looks like the splash screen. It covers the app while it starts and while it is
 * in the background.
 */
export function Cover() {
    return (
        <View
            accessible
            role="img"
            aria-label="Moonpond"
            style={[StyleSheet.absoluteFill, styles.cover]}
        >
            <Frog pose="calm" size={120} />
        </View>
    );
}

const styles = StyleSheet.create({
    cover: {
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colors.background,
    },
});
