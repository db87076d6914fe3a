import { StyleSheet, View } from "react-native";
import { colors } from "@/constants/colors";
import { radius } from "@/constants/layout";
import { clamp } from "@/domain/statistics/clamp";

type Props = {
    label: string;
    /** From 0 to 1. */
    fraction: number;
    color?: string;
};

export function ProgressBar({ label, fraction, color = colors.mint }: Props) {
    const percent = Math.round(clamp(fraction, 0, 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View
                style={[
                    styles.fill,
                    { width: `${percent}%`, backgroundColor: color },
                ]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        alignSelf: "stretch",
        borderRadius: radius.round,
        backgroundColor: colors.line,
    },
    fill: { height: 6, borderRadius: radius.round },
});
