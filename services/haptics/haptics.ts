import * as ExpoHaptics from "expo-haptics";

export type Pulse = "double" | "light" | "heavy";

export interface Haptics {
    /** A choice was made. */
    tick(): void;
    /** One of three that can be told apart with eyes shut. */
    pulse(pulse: Pulse): void;
    success(): void;
}

/** A phone without a motor rejects, which is nothing to report. */
const quietly = (feedback: Promise<void>) => void feedback.catch(() => {});

const { Light, Heavy } = ExpoHaptics.ImpactFeedbackStyle;
const twoPulses = () =>
    ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success);

/** On Android, Soft is the same as Light and Rigid as Medium, so these three differ most. */
const PULSES = {
    double: twoPulses,
    light: () => ExpoHaptics.impactAsync(Light),
    heavy: () => ExpoHaptics.impactAsync(Heavy),
};

export const deviceHaptics: Haptics = {
    tick: () => quietly(ExpoHaptics.selectionAsync()),
    pulse: pulse => quietly(PULSES[pulse]()),
    success: () => quietly(twoPulses()),
};
