import { Text as NativeText, type TextProps } from "react-native";
import { colors } from "@/constants/colors";
import type { TextVariant } from "@/constants/typography";
import { useTextStyle } from "@/hooks/layout/useTextStyle";

type Props = TextProps & {
    variant?: TextVariant;
    color?: string;
    /** Secondary text. */
    soft?: boolean;
    center?: boolean;
    /** Caps the system's text size where there is no room to grow. */
    maxScale?: number;
};

export function Text({
    variant = "body",
    soft,
    color = soft ? colors.textSoft : colors.text,
    center,
    maxScale,
    style,
    ...rest
}: Props) {
    const textStyle = useTextStyle(variant, maxScale);
    return (
        <NativeText
            allowFontScaling={false}
            style={[
                textStyle,
                { color },
                center && { textAlign: "center" },
                style,
            ]}
            {...rest}
        />
    );
}
