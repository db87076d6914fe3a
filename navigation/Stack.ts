import {
    createNativeStackNavigator,
    type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { Routes } from "./routes";

export const Stack = createNativeStackNavigator<Routes>();

/**
 * For a screen that closes with a cross. It is not a system modal, which would
 * sit above the lock screen.
 */
export const SLIDE_FROM_BOTTOM: NativeStackNavigationOptions = {
    animation: "slide_from_bottom",
    animationDuration: 280,
    gestureEnabled: false,
};
