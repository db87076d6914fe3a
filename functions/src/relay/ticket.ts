import { createHash, createHmac, timingSafeEqual } from "node:crypto";

/** Proves, with nothing stored, that this user's conversation was counted. */
export function signTicket(
    secret: string,
    uid: string,
    conversationId: string
): string {
    return createHmac("sha256", secret)
        .update(JSON.stringify(["ticket", uid, conversationId]))
        .digest("base64url");
}

const digestOf = (text: string) => createHash("sha256").update(text).digest();

export function isSameTicket(expected: string, offered: string): boolean {
    return timingSafeEqual(digestOf(expected), digestOf(offered));
}

/** Stands for the conversation in the counter, and cannot be turned back into its ticket. */
export function fingerprintOf(ticket: string): string {
    return digestOf(ticket).toString("base64url").slice(0, 16);
}
