import type { ViewProps } from "react-native";
import { clamp } from "@/domain/statistics/clamp";

type Options = {
    label: string;
    value: number;
    valueText: string;
    min: number;
    max: number;
    step?: number;
    onChange: (value: number) => void;
};

const KEY_STEPS: Record<string, number> = {
    ArrowRight: 1,
    ArrowUp: 1,
    ArrowLeft: -1,
    ArrowDown: -1,
};

/** Lets a screen reader and the arrow keys move a control that is otherwise dragged. */
export function adjustable({
    label,
    value,
    valueText,
    min,
    max,
    step = 1,
    onChange,
}: Options): ViewProps {
    const move = (steps: number) =>
        onChange(clamp(value + steps * step, min, max));
    return {
        accessible: true,
        tabIndex: 0,
        accessibilityRole: "adjustable",
        "aria-label": label,
        "aria-valuemin": min,
        "aria-valuemax": max,
        "aria-valuenow": value,
        "aria-valuetext": valueText,
        accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
        onAccessibilityAction: ({ nativeEvent }) =>
            move(nativeEvent.actionName === "increment" ? 1 : -1),
        onKeyDown(event) {
            const steps = KEY_STEPS[event.nativeEvent.key];
            if (!steps) return;
            event.preventDefault();
            move(steps);
        },
    };
}
