import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DOUBLE_TAP_MS } from "@/hooks/navigation/lastTap";

type Props = { children: ReactNode };

/**
 * Takes no taps for a moment after it appears. For buttons that arrive when
 * work ends, in the spot where a finger may be on its way to Stop.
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
