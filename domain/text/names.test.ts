import { nameKey } from "./names";

test.each([
    ["Fußball", "FUSSBALL"],
    ["Fußball", "FUẞBALL"],
    ["χορός", "ΧΟΡΌΣ"],
    ["χορός", "χορόσ"],
    ["İş", "iş"],
    ["IŞIK", "ışık"],
    ["Бег", "БЕГ"],
    ["caf\u00e9", " CAFE\u0301 "],
])("%s and %s are one name", (one, other) => {
    expect(nameKey(one)).toBe(nameKey(other));
});

test.each([
    ["año", "ano"],
    ["schön", "schon"],
    ["☕", "🍵"],
])("%s and %s are two names", (one, other) => {
    expect(nameKey(one)).not.toBe(nameKey(other));
});
