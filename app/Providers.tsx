import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "@/components/common/states/CrashBoundary";
import { colors } from "@/constants/colors";
import { ServicesContext, TextScaleContext } from "@/hooks/contexts";
import type { Services } from "@/services/services";
import { TodayProvider } from "./TodayProvider";

type Props = { services: Services; children: ReactNode };

const LARGEST_TEXT_SCALE = 2;

export function Providers({ services, children }: Props) {
    useWindowDimensions(); // renders again when the system's text size changes
    const textScale = Math.min(
        services.display.textScale(),
        LARGEST_TEXT_SCALE
    );

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar style="light" />
            <SafeAreaProvider>
                <KeyboardProvider>
                    <ServicesContext value={services}>
                        <TextScaleContext value={textScale}>
                            <TodayProvider>
                                <CrashBoundary>{children}</CrashBoundary>
                            </TodayProvider>
                        </TextScaleContext>
                    </ServicesContext>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.background },
});
