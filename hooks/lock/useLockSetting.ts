import { updateSettings } from "@/database/repositories/settings";
import { useAction } from "@/hooks/actions/useAction";
import { useServices } from "@/hooks/contexts";
import { useSystemSetting } from "@/hooks/phone/useSystemSetting";
import { useSettings } from "@/hooks/records/useSettings";
import { toast } from "@/hooks/toast/toast";
import { useOwnerPrompt } from "./useOwnerPrompt";

export const NOT_ENROLLED =
    "To use the lock, first set up face or fingerprint unlock in your phone's settings.";

/**
 * The user must pass the prompt both to turn the lock on, which proves that it
 * works, and to turn it off.
 */
export function useLockSetting({ onChanged }: { onChanged?: () => void } = {}) {
    const { biometrics } = useServices();
    const { lockEnabled } = useSettings();
    const prompt = useOwnerPrompt();
    const enrolled = useSystemSetting("biometrics", () =>
        biometrics.isEnrolled()
    );

    const saving = useAction(
        ({ db }, isOn: boolean) => updateSettings(db, { lockEnabled: isOn }),
        { onDone: () => onChanged?.() }
    );

    async function set(isOn: boolean) {
        const verdict = await prompt(
            isOn ? "Turn on the lock" : "Turn off the lock"
        );
        if (verdict === "passed") saving.run(isOn);
        if (verdict === "failed")
            toast(
                `Your phone didn't recognise you, so the lock is still ${isOn ? "off" : "on"}.`,
                { tone: "problem" }
            );
    }

    // The passcode still works once biometrics are removed, so a lock that is on can be turned off.
    return {
        isOn: lockEnabled,
        set: (isOn: boolean) => void set(isOn),
        isUnavailable: !lockEnabled && enrolled.data === false,
    };
}
