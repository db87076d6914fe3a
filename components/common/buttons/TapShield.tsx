import { StyleSheet, View } from "react-native";
import { sizes } from "@/constants/layout";
import { useLastTapY } from "@/hooks/navigation/lastTap";

/** Takes the second half of a double tap, which would press whatever the first put in that spot. */
export function TapShield() {
    const y = useLastTapY();
    if (y === null) return null;
    return (
        <View
            collapsable={false}
            style={[styles.shield, { top: y - sizes.touch / 2 }]}
        />
    );
}

const styles = StyleSheet.create({
    shield: { position: "absolute", left: 0, right: 0, height: sizes.touch },
});
