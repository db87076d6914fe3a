import { oneLine } from "./spacing";

/** A name as it is stored: on one line, with the user's own spelling. */
export function tidyName(name: string): string {
    return oneLine(name.normalize("NFC"));
}

/**
 * Names that differ only by letter case, in any language, have the same key.
 * Accents still tell names apart.
 *
 * Lower case alone would part "Fußball" from "FUSSBALL" and "ışık" from "IŞIK",
 * so the name goes through capitals too. That leaves Turkish "İ" as an "i" with
 * a second dot, which is dropped.
 */
export function nameKey(name: string): string {
    return tidyName(name)
        .toLowerCase()
        .toUpperCase()
        .toLowerCase()
        .replace(/i\u0307/g, "i")
        .normalize("NFC");
}

export function findNamed<Item extends { name: string }>(
    items: readonly Item[],
    name: string
): Item | undefined {
    const key = nameKey(name);
    return items.find(item => nameKey(item.name) === key);
}
