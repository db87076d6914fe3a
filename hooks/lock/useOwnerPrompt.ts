import { useCallback } from "react";
import { updateSettings } from "@/database/repositories/settings";
import { useActionContext } from "@/hooks/contexts";
import { useSettings } from "@/hooks/records/useSettings";
import { toast } from "@/hooks/toast/toast";
import type { Verdict } from "@/services/biometrics/biometrics";
import { useLockStore } from "@/stores/lockStore";

const letsIn = (verdict: Verdict) =>
    verdict === "passed" || verdict === "unprotected";

/**
 * Shows the system prompt. Passing it unlocks the app. Never wait for it inside
 * `useAction`, which would ignore the tap that replaces a dropped prompt.
 */
export function useOwnerPrompt(): (reason: string) => Promise<Verdict> {
    const { db, biometrics, clock } = useActionContext();

    return useCallback(
        async reason => {
            async function ask() {
                const verdict = await biometrics.prompt(reason);
                if (verdict === "unprotected") {
                    // With no passcode every prompt fails, and the app
                    // would be shut for good. If this write fails, the next
                    // prompt ends up here again.
                    await updateSettings(db, { lockEnabled: false }).catch(
                        () => {}
                    );
                    toast(
                        "The lock is off, because this phone no longer has a passcode.",
                        { tone: "problem" }
                    );
                }
                useLockStore.setState(({ leftAt }) => ({
                    prompt: null,
                    ...(letsIn(verdict) && {
                        isUnlocked: true,
                        // Android's passcode page puts the app in the background. Time
                        // spent there must not count as time away.
                        leftAt: leftAt && clock.now(),
                    }),
                }));
                return verdict;
            }

            // Android neither shows nor answers a prompt that was asked for
            // just as the user left, and refuses others until it is cancelled.
            const { prompt: pending } = useLockStore.getState();
            if (pending) {
                const couldCancel = await biometrics.cancel();
                const verdict = await pending;
                if (!couldCancel || verdict !== "cancelled") return verdict;
            }
            const prompt = useLockStore.getState().prompt ?? ask();
            useLockStore.setState({ prompt });
            return prompt;
        },
        [biometrics, clock, db]
    );
}

/** Asks for the lock once more. Passes at once when the lock is off. */
export function useConfirmOwner(): (reason: string) => Promise<boolean> {
    const { lockEnabled } = useSettings();
    const prompt = useOwnerPrompt();
    return async reason => !lockEnabled || letsIn(await prompt(reason));
}
