import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import type { ScreenCover } from "./screenCover";

const FULL_BLUR = 1;

export const deviceScreenCover = Platform.select<ScreenCover>({
    ios: {
        setEnabled: isEnabled =>
            isEnabled
                ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
                : ScreenCapture.disableAppSwitcherProtectionAsync(),
    },
    // Android has one switch for the preview and for screenshots.
    default: {
        setEnabled: isEnabled =>
            isEnabled
                ? ScreenCapture.preventScreenCaptureAsync()
                : ScreenCapture.allowScreenCaptureAsync(),
    },
});
