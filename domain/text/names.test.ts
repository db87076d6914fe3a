import { findNamed, firstSpellings, isSameName, nameKeysAmong } from "./names";

test.each([
    ["Fußball", "FUSSBALL"],
    ["Fußball", "FUẞBALL"],
    ["χορός", "ΧΟΡΌΣ"],
    ["χορός", "χορόσ"],
    ["İş", "iş"],
    ["IŞIK", "ışık"],
    ["BALIK", "balık"],
    ["HIKING", "hiking"],
    ["Straße", "STRASSE"],
    ["KIR", "kır"],
    ["KIR", "kir"],
    ["Бег", "БЕГ"],
    ["caf\u00e9", " CAFE\u0301 "],
])("%s and %s are one name", (one, other) => {
    const keyOf = nameKeysAmong([one, other]);
    expect(keyOf(one)).toBe(keyOf(other));
    expect(isSameName(one, other)).toBe(true);
});

test.each([
    ["año", "ano"],
    ["schön", "schon"],
    ["kır", "kir"],
    ["Kır", "KİR"],
    ["KIR", "KİR"],
    ["Ilık", "ilik"],
    ["☕", "🍵"],
])("%s and %s are two names", (one, other) => {
    const keyOf = nameKeysAmong([one, other]);
    expect(keyOf(one)).not.toBe(keyOf(other));
    expect(isSameName(one, other)).toBe(false);
});

test("a name that could be either of two words never joins them", () => {
    const names = ["KIR", "kır", "kir", "Kır", "KİR"];
    const keys = names.map(nameKeysAmong(names));
    expect(keys.map(key => keys.indexOf(key))).toEqual([0, 1, 2, 1, 4]);
    expect(names.map(firstSpellings())).toEqual([
        "KIR",
        "KIR",
        "kir",
        "KIR",
        "kir",
    ]);
    const items = names.map(name => ({ name }));
    expect(findNamed(items, "Kir")).toEqual({ name: "kir" });
});
