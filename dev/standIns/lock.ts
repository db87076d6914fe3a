import type { Biometrics, Verdict } from "@/services/biometrics/biometrics";
import type { ScreenCover } from "@/services/screenCover/screenCover";
import { devSetting } from "./devSetting";

const PROMPT_MS = 500;

export const biometricsEnrolled = devSetting("biometricsEnrolled", true);
export const biometricsVerdict = devSetting<Verdict>(
    "biometricsVerdict",
    "passed"
);
export const promptCount = devSetting("promptCount", 0);
export const switcherCovered = devSetting("switcherCovered", false);

export const standInBiometrics: Biometrics = {
    isEnrolled: async () => biometricsEnrolled.get(),
    cancel: async () => false,
    async prompt() {
        await new Promise(resolve => setTimeout(resolve, PROMPT_MS));
        promptCount.set(promptCount.get() + 1);
        return biometricsVerdict.get();
    },
};

export const standInScreenCover: ScreenCover = {
    setEnabled: async isEnabled => switcherCovered.set(isEnabled),
};
