import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";

type Props = { name: IconName; size?: number; color?: string };

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 22, color = colors.text }: Props) {
    return (
        <MaterialDesignIcons
            name={name}
            size={size}
            color={color}
            style={{
                width: size,
                height: size,
                lineHeight: size,
                flexShrink: 0,
            }}
            aria-hidden
        />
    );
}
