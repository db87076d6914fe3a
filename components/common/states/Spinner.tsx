import {
    ActivityIndicator,
    type StyleProp,
    type ViewStyle,
} from "react-native";
import { colors } from "@/constants/colors";

type Props = { style: StyleProp<ViewStyle> };

export function Spinner({ style }: Props) {
    return (
        <ActivityIndicator
            aria-label="Loading"
            color={colors.mint}
            style={style}
        />
    );
}
