import { StyleSheet, View } from "react-native";
import Animated, {
    useAnimatedStyle,
    withTiming,
} from "react-native-reanimated";
import { Touchable } from "@/components/common/buttons/Touchable";
import { colors } from "@/constants/colors";
import { radius } from "@/constants/layout";
import { RowContent, type RowContentProps, spokenRow } from "./RowContent";

type Props = Omit<RowContentProps, "children"> & {
    value: boolean;
    onChange: (value: boolean) => void;
    disabled?: boolean;
};

const THUMB = 24;
const TRAVEL = 20;

export function SwitchRow({ value, onChange, disabled, ...content }: Props) {
    const slide = useAnimatedStyle(() => ({
        transform: [
            { translateX: withTiming(value ? TRAVEL : 0, { duration: 150 }) },
        ],
    }));
    return (
        <Touchable
            label={spokenRow(content)}
            role="switch"
            aria-checked={value}
            disabled={disabled}
            onPress={() => onChange(!value)}
        >
            <RowContent {...content}>
                <View
                    style={[
                        styles.track,
                        value && styles.trackOn,
                        disabled && styles.disabled,
                    ]}
                >
                    <Animated.View
                        style={[styles.thumb, value && styles.thumbOn, slide]}
                    />
                </View>
            </RowContent>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    track: {
        width: THUMB + TRAVEL + 6,
        padding: 3,
        borderRadius: radius.round,
        backgroundColor: colors.line,
    },
    trackOn: { backgroundColor: colors.mint },
    disabled: { opacity: 0.4 },
    thumb: {
        width: THUMB,
        height: THUMB,
        borderRadius: radius.round,
        backgroundColor: colors.textSoft,
    },
    thumbOn: { backgroundColor: colors.onAccent },
});
