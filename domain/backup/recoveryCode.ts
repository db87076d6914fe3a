import { Refusal } from "@/domain/errors/Refusal";

/** Crockford's base 32, which has no I, L, O or U to misread. */
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

/** Five random bits each, so 120 in all. */
export const RECOVERY_CODE_LENGTH = 24;

const WHOLE_CODE = new RegExp(`^[${ALPHABET}]{${RECOVERY_CODE_LENGTH}}$`);

/** Takes one random byte for each character. */
export function recoveryCodeFrom(randomBytes: Uint8Array): string {
    return Array.from(randomBytes, byte =>
        ALPHABET.charAt(byte % ALPHABET.length)
    ).join("");
}

const GROUP_LENGTH = 4;

/** The code in groups, as it is shown. */
export function groupsOfCode(code: string): string[] {
    return code.match(new RegExp(`.{1,${GROUP_LENGTH}}`, "g")) ?? [];
}

/** Forgives letter case, spaces, dashes and look-alikes. Null if it is no code. */
export function parseRecoveryCode(typed: string): string | null {
    const code = typed
        .toUpperCase()
        .replace(/[\s\-‐-―]/g, "")
        .replace(/O/g, "0")
        .replace(/[IL]/g, "1");
    return WHOLE_CODE.test(code) ? code : null;
}

/** Like `parseRecoveryCode`, but throws a `Refusal` if the text is not a code. */
export function requireRecoveryCode(typed: string): string {
    const code = parseRecoveryCode(typed);
    if (code) return code;
    throw new Refusal(
        `A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits. Check it and try again.`
    );
}
