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
        async setEnabled(isEnabled) {
            // A recreated activity has lost the flag, but the library believes
            // that it is still set, and would do nothing.
            await ScreenCapture.allowScreenCaptureAsync();
            if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
        },
    },
});
