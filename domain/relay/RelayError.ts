import { Refusal } from "@/domain/errors/Refusal";

/** Every way in which a relay call can fail, and what the user is told. */
const FAILURES = {
    offline: "There's no connection right now.",
    timeout: "That took too long.",
    unavailable: "That didn't get through.",
    refused:
        "The AI couldn't answer that. If you need someone now, open Crisis help.",
    /** The only failure that opens the Paywall. */
    limit: "You've used today's free conversations.",
    /** The relay gave a subscriber the free limit. The app sets this reason itself. */
    unconfirmed:
        "Your subscription couldn't be checked just now. Try again in a moment.",
    /** This account has used its model calls or its tokens for the day. */
    ceiling: "You've reached the daily fair-use limit.",
    /** All free accounts together have used the day's tokens. */
    sharedCeiling:
        "The AI has reached the daily limit that all free users share.",
    ticket: "This conversation couldn't be opened.",
    wrongDate: "Your phone's date looks wrong. Check it and try again.",
    invalid: "That couldn't be sent. Updating the app may help.",
    switchedOff: "AI features are switched off at the moment.",
    cancelled: "That was stopped.",
} as const;

export type RelayFailure = keyof typeof FAILURES;

export const RELAY_FAILURES = Object.keys(FAILURES) as RelayFailure[];

export class RelayError extends Refusal {
    override name = "RelayError";
    readonly reason: RelayFailure;

    constructor(reason: RelayFailure, advice?: string) {
        super(advice ? `${FAILURES[reason]} ${advice}` : FAILURES[reason]);
        this.reason = reason;
    }
}

export function failedWith(
    error: unknown,
    ...reasons: RelayFailure[]
): error is RelayError {
    return error instanceof RelayError && reasons.includes(error.reason);
}
