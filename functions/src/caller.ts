import { type CallableRequest, HttpsError } from "firebase-functions/https";
import { z } from "zod";

/** The custom claim that only `verifyPurchase` writes. */
const proClaimSchema = z.object({
    /** Milliseconds since 1970. */
    proUntil: z.number(),
    /** A keyed hash, the same for every account that shares the purchase. */
    purchaseHash: z.string(),
});

export type ProClaim = z.infer<typeof proClaimSchema>;

export type Caller = {
    uid: string;
    /** Null unless the caller is Pro at this moment. */
    pro: ProClaim | null;
};

/** Who is calling, by the verified ID token alone. */
export function callerOf(
    { auth }: Pick<CallableRequest, "auth">,
    now: Date
): Caller {
    if (!auth) throw new HttpsError("unauthenticated", "Sign in first.");
    const { data: claim } = proClaimSchema.safeParse(auth.token);
    return {
        uid: auth.uid,
        pro: claim && claim.proUntil > now.getTime() ? claim : null,
    };
}
