import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's width, 0 until it is laid out. It holds while the view is hidden. */
export function useWidth() {
    const [width, setWidth] = useState(0);
    const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        if (layout.width > 0) setWidth(layout.width);
    };
    return { width, onLayout };
}
