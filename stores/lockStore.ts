import type { Verdict } from "@/services/biometrics/biometrics";
import { createUiStore } from "./createUiStore";

type LockState = {
    /** Null until the first unlock since launch. */
    isUnlocked: boolean | null;
    /** When the app went to the background; null while it is in front. */
    leftAt: Date | null;
    /** The system prompt that is on screen now. */
    prompt: Promise<Verdict> | null;
    /** What became of the lock screen's prompts since the last absence. */
    failures: number;
    wasCancelled: boolean;
};

export const useLockStore = createUiStore<LockState>({
    isUnlocked: null,
    leftAt: null,
    prompt: null,
    failures: 0,
    wasCancelled: false,
});
