const PAGE_OBJECT = /\/Type\s*\/Page\b/g;
const BYTES_PER_STEP = 8192;

/** For a PDF from Chromium, which writes each page's dictionary uncompressed. */
export function countPages(pdf: Uint8Array): number {
    let text = "";
    for (let at = 0; at < pdf.length; at += BYTES_PER_STEP)
        text += String.fromCharCode(...pdf.subarray(at, at + BYTES_PER_STEP));
    return text.match(PAGE_OBJECT)?.length ?? 0;
}
