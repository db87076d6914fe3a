import * as ExpoHaptics from "expo-haptics";

export interface Haptics {
    /** A choice was made. */
    tick(): void;
    /** A soft nudge that can be felt with eyes shut. */
    pulse(): void;
    success(): void;
}

/** A phone without a motor rejects, which is nothing to report. */
const quietly = (feedback: Promise<void>) => void feedback.catch(() => {});

export const deviceHaptics: Haptics = {
    tick: () => quietly(ExpoHaptics.selectionAsync()),
    pulse: () =>
        quietly(
            ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium)
        ),
    success: () =>
        quietly(
            ExpoHaptics.notificationAsync(
                ExpoHaptics.NotificationFeedbackType.Success
            )
        ),
};
