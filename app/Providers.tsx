import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_400Regular_Italic } from "@expo-google-fonts/figtree/400Regular_Italic";
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { Figtree_700Bold_Italic } from "@expo-google-fonts/figtree/700Bold_Italic";
import { ShantellSans_600SemiBold } from "@expo-google-fonts/shantell-sans/600SemiBold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Cover } from "@/components/common/screen/Cover";
import { CrashBoundary } from "@/components/common/states/CrashBoundary";
import { colors } from "@/constants/colors";
import { ServicesContext, TextScaleContext } from "@/hooks/contexts";
import type { Services } from "@/services/services";
import { TodayProvider } from "./TodayProvider";

type Props = { services: Services; children: ReactNode };

const FONTS = {
    Figtree_400Regular,
    Figtree_400Regular_Italic,
    Figtree_500Medium,
    Figtree_700Bold,
    Figtree_700Bold_Italic,
    ShantellSans_600SemiBold,
};
const LARGEST_TEXT_SCALE = 2;

export function Providers({ services, children }: Props) {
    const [hasFonts, fontError] = useFonts(FONTS);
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
                                <CrashBoundary>
                                    {hasFonts || fontError ? (
                                        children
                                    ) : (
                                        <Cover />
                                    )}
                                </CrashBoundary>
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
