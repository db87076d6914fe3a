import {
    groupsOfCode,
    parseRecoveryCode,
    recoveryCodeFrom,
} from "./recoveryCode";

const CODE = "01ABCDEFGHJKMNPQRSTVWXYZ";

test("every character is equally likely", () => {
    const everyByte = Uint8Array.from({ length: 256 }, (_, byte) => byte);
    const characters = [...recoveryCodeFrom(everyByte)];

    expect(new Set(characters).size).toBe(32);
    for (const character of characters)
        expect(characters.filter(other => other === character)).toHaveLength(8);
});

test.each([
    groupsOfCode(CODE).join("-"),
    " 01ab cdef\nghjk–mnpq—rstv wxyz ",
    "OlAB-CDEF-GHJK-MNPQ-RSTV-WXYZ",
    "oIABCDEFGHJKMNPQRSTVWXYZ",
])("%j is read as the code", typed => {
    expect(parseRecoveryCode(typed)).toBe(CODE);
});

test.each(["", CODE.slice(1), `${CODE}A`, CODE.replace("A", "?")])(
    "%j is no code",
    typed => expect(parseRecoveryCode(typed)).toBeNull()
);
