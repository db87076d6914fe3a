/** Trimmed, with one space for each run of spaces and line breaks. */
export function oneLine(text: string): string {
    return text.replace(/\s+/g, " ").trim();
}

export function wordsIn(text: string): string[] {
    return text.split(/\s+/).filter(Boolean);
}
