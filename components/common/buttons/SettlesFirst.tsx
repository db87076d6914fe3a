import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

type Props = { children: ReactNode };

const DOUBLE_TAP_MS = 350;

/**
 * Takes no taps for a moment after it appears. Where buttons follow each other
 * in one spot, a double tap would otherwise skip a step.
 */
export function SettlesFirst({ children }: Props) {
    const [isSettled, setIsSettled] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setIsSettled(true), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);
    return (
        <View>
            {children}
            {!isSettled && (
                <View collapsable={false} style={StyleSheet.absoluteFill} />
            )}
        </View>
    );
}
