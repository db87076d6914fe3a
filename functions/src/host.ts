import type {
    CallableOptions,
    CallableRequest,
} from "firebase-functions/https";
import { createHmac } from "node:crypto";

/** What every function is handed by the entry that runs it. */
export type Host = {
    now(request: CallableRequest): Date;
    /** Readable only inside a handler that lists `secrets` in its options. */
    signingKey(): string;
    secrets: NonNullable<CallableOptions["secrets"]>;
    /** The daily ceiling on the tokens of all free accounts together. */
    freeTokensPerDay: number;
};

/** A hash that only this server can make. */
export function keyedHash(
    host: Pick<Host, "signingKey">,
    ...parts: string[]
): string {
    return createHmac("sha256", host.signingKey())
        .update(JSON.stringify(parts))
        .digest("base64url");
}
