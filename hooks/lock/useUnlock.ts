import { useEffect, useEffectEvent } from "react";
import { AUTOMATIC_PROMPTS } from "@/domain/lock/relock";
import { useIsForeground } from "@/hooks/phone/useForeground";
import type { Verdict } from "@/services/biometrics/biometrics";
import { useLockStore } from "@/stores/lockStore";
import { useOwnerPrompt } from "./useOwnerPrompt";

const REASON = "Unlock Moonpond";

/** Prompts by itself until it is cancelled or has failed three times. */
export function useUnlock({ isPaused }: { isPaused: boolean }) {
    const prompt = useOwnerPrompt();
    const isForeground = useIsForeground();
    const { failures, wasCancelled } = useLockStore();

    const count = (answer: Promise<Verdict>) =>
        void answer.then(verdict => {
            if (verdict === "failed")
                useLockStore.setState({ failures: failures + 1 });
            if (verdict === "cancelled")
                useLockStore.setState({ wasCancelled: true });
        });
    const unlock = () => count(prompt(REASON));

    const hasGivenUp = failures >= AUTOMATIC_PROMPTS;
    const isDue = isForeground && !isPaused && !wasCancelled && !hasGivenUp;
    const promptByItself = useEffectEvent(() => {
        // Android's passcode page can hand back before its prompt has answered.
        // Only a tap may cancel a prompt, so this waits for that answer.
        count(useLockStore.getState().prompt ?? prompt(REASON));
    });
    useEffect(() => {
        if (isDue) promptByItself();
    }, [isDue, failures]);

    return { unlock, hasGivenUp };
}
