import { oneLine } from "./spacing";

/** A name as it is stored: on one line, with the user's own spelling. */
export function tidyName(name: string): string {
    return oneLine(name.normalize("NFC"));
}

/**
 * Names that differ only by letter case, in any language, have the same key.
 * Accents still tell names apart. Turkish "kır" and "kir" share a key too, since
 * both can be written "KIR", so a key alone is no reason to merge two names.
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

const lettersI = (name: string): string[] =>
    name.normalize("NFKC").match(/[iıIİ]/g) ?? [];

/** Turkish pairs "ı" with "I" and "i" with "İ". Other languages pair "i" with "I". */
const CASE_PAIRS = ["ıI", "iİ", "iI"];

/** Whether two names differ by letter case alone. "KIR" is the same as "kır" and as "kir", but those two differ. */
export function isSameName(one: string, other: string): boolean {
    if (nameKey(one) !== nameKey(other)) return false;
    const others = lettersI(other);
    return lettersI(one).every((letter, index) =>
        CASE_PAIRS.some(
            pair => pair.includes(letter) && pair.includes(others[index] ?? "")
        )
    );
}

/** A key that only names which are the same word in every language share. */
export function strictNameKey(name: string): string {
    return nameKey(name) + lettersI(name).join("");
}

/**
 * Gives each of these names a key that is safe to merge by. Two share a key if
 * they match exactly the same names of the list. So "KIR" joins "kır" or "kir",
 * but stays by itself where the list has both.
 */
export function nameKeysAmong(
    names: readonly string[]
): (name: string) => string {
    const alike = new Map<string, Map<string, string>>();
    for (const name of names) {
        const spellings = alike.get(nameKey(name)) ?? new Map();
        alike.set(nameKey(name), spellings.set(strictNameKey(name), name));
    }
    return name =>
        [...(alike.get(nameKey(name))?.values() ?? [name])]
            .filter(other => other === name || isSameName(name, other))
            .join("\n");
}

/** The item with this name in any letter case. If several match, the closest one. */
export function findNamed<Item extends { name: string }>(
    items: readonly Item[],
    name: string
): Item | undefined {
    const matching = items.filter(item => isSameName(item.name, name));
    const key = strictNameKey(name);
    return (
        matching.find(item => strictNameKey(item.name) === key) ?? matching[0]
    );
}

/** Gives a function that spells each name as it was spelt when it first came. */
export function firstSpellings(): (name: string) => string {
    const alike = new Map<string, string[][]>();
    return name => {
        const words = alike.get(nameKey(name)) ?? [];
        const known = words.find(spellings => spellings.includes(name));
        const word =
            known ??
            words.find(spellings =>
                spellings.every(other => isSameName(name, other))
            );
        if (!word) alike.set(nameKey(name), [...words, [name]]);
        else if (!known) word.push(name);
        return word?.[0] ?? name;
    };
}
