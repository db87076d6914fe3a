import {
    authenticateAsync,
    cancelAuthenticate,
    getEnrolledLevelAsync,
    isEnrolledAsync,
    SecurityLevel,
} from "expo-local-authentication";
import type { Biometrics, Verdict } from "./biometrics";

async function ask(promptMessage: string): Promise<Verdict> {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE)
        return "unprotected";
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return "passed";
    return result.error.endsWith("_cancel") ? "cancelled" : "failed";
}

export const deviceBiometrics: Biometrics = {
    isEnrolled: () => isEnrolledAsync(),
    prompt: reason => ask(reason).catch(() => "failed"),
    cancel: () =>
        cancelAuthenticate().then(
            () => true,
            () => false
        ),
};
