// How the reason for a failure travels from the relay to the app.
import { z } from "zod";
import { RELAY_FAILURES, type RelayFailure } from "./RelayError";

/** Release 1.0 of the app does not know `sharedCeiling`, so it travels as a kind of `ceiling`. */
export const toErrorDetails = (reason: RelayFailure) =>
    reason === "sharedCeiling"
        ? { reason: "ceiling", isShared: true }
        : { reason };

const errorSchema = z.object({
    details: z.object({
        reason: z.enum(RELAY_FAILURES),
        isShared: z.boolean().optional(),
    }),
});

/**
 * Any proxy's 429 has the same error code as our limit, so only a reason that
 * the relay itself gave is believed.
 */
export function reasonInDetails(error: unknown): RelayFailure | undefined {
    const details = errorSchema.safeParse(error).data?.details;
    return details?.isShared ? "sharedCeiling" : details?.reason;
}
