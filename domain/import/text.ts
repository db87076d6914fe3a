import { Refusal } from "@/domain/errors/Refusal";
import { oneLine } from "@/domain/text/spacing";

export function decodeText(bytes: Uint8Array): string {
    try {
        return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    } catch {
        throw new Refusal(
            "This file isn't a backup or UTF-8 text. If it's a spreadsheet, save it as “CSV UTF-8” and try again."
        );
    }
}

/** For comparing: letter case, width and kind of space no longer count. */
export function fold(text: string): string {
    const visible = text.normalize("NFKC").replace(/[\u200b\u200e\u200f]/g, "");
    return oneLine(visible).toLowerCase();
}

/** Keeps tabs and line breaks. Some exports pad their cells with NULs. */
export function withoutControls(text: string): string {
    return text.replace(/[\0-\x08\x0b-\x1f]/g, "");
}

/** Enough of a file's start to tell what kind it is, whether or not it is text. */
export function startOf(bytes: Uint8Array): string {
    return new TextDecoder().decode(bytes.subarray(0, 200));
}

export const quoted = (text: string) => `“${text}”`;
