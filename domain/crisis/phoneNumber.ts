/** Spaces, brackets, dashes, and the unseen marks around a number pasted from Contacts. */
const SEPARATORS =
    /[\s()./\u2010-\u2015\u200E\u200F\u202A-\u202E\u2066-\u2069-]/g;

/**
 * A typed number as a phone dials it. Null if it holds anything else, such as
 * an extension, since dropping that could dial a stranger.
 */
export function dialable(typed: string): string | null {
    const written = typed.normalize("NFKC");
    // In "+44 (0)20…", the 0 is only for calls from within the country.
    const number = (
        written.includes("+") ? written.replace("(0)", "") : written
    ).replace(SEPARATORS, "");
    return /^\+?\d{3,15}$/.test(number) ? number : null;
}
