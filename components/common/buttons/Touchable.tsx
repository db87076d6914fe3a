import type { ReactNode } from "react";
import {
    type GestureResponderEvent,
    Platform,
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from "react-native";
import { useServices } from "@/hooks/contexts";
import { useTapGuard } from "@/hooks/navigation/useTapGuard";

type Props = Omit<PressableProps, "style" | "children" | "onPress"> & {
    /** What a screen reader calls it. */
    label: string;
    onPress: () => void;
    /** Meant to be tapped quickly again and again, like a pager's arrow. */
    repeats?: boolean;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
};

const CHOICE_ROLES = ["radio", "checkbox", "switch", "tab"];

/** Anything that can be tapped. It dims when pressed, and a choice gives a soft tick. */
export function Touchable({
    label,
    role = "button",
    onPress,
    repeats = role === "checkbox" || role === "tab",
    style,
    ...rest
}: Props) {
    const { haptics } = useServices();
    const tapCounts = useTapGuard({ repeats });
    const isChoice = CHOICE_ROLES.includes(role);

    function press(event?: GestureResponderEvent) {
        if (!tapCounts(event?.nativeEvent)) return;
        if (isChoice) haptics.tick();
        onPress();
    }

    return (
        <Pressable
            // iOS has no such role: a tab is a button in a tab bar.
            role={role === "tab" && Platform.OS === "ios" ? "button" : role}
            aria-label={label}
            onPress={press}
            onKeyDown={event => {
                // Only buttons answer the space bar by themselves.
                if (!isChoice || rest.disabled || event.nativeEvent.key !== " ")
                    return;
                event.preventDefault();
                press();
            }}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.7 },
});
