/** `unprotected`: the phone has no passcode any more, so nothing can be asked. */
export type Verdict = "passed" | "failed" | "cancelled" | "unprotected";

export interface Biometrics {
    /** Whether a face or fingerprint is set up on this phone. */
    isEnrolled(): Promise<boolean>;
    /** Asks for it, falling back to the passcode. Never rejects. */
    prompt(reason: string): Promise<Verdict>;
    /** Ends an unanswered prompt as `cancelled`. False on iOS, which cannot. */
    cancel(): Promise<boolean>;
}
