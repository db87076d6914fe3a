import { excerptOf, splitAtWords } from "./entryText";

describe("splitAtWords", () => {
    it("finds each word in any case and with either apostrophe", () => {
        expect(splitAtWords("Émile didn’t call", "émile didn't")).toEqual([
            "",
            "Émile",
            " ",
            "didn’t",
            " call",
        ]);
    });

    it("treats no character as a wildcard", () => {
        expect(splitAtWords("a (big) day.", "(big) .*")).toEqual([
            "a ",
            "(big)",
            " day.",
        ]);
    });
});

describe("excerptOf", () => {
    const body = `${"Rain again today. ".repeat(40)}\nThen a heron landed.`;

    it("is the start of the body, on one line", () => {
        expect(excerptOf("One.\n\nTwo.")).toBe("One. Two.");
        expect(excerptOf(body)).toHaveLength(240);
    });

    it("starts at a whole word shortly before the word found", () => {
        expect(excerptOf(body, "heron")).toBe(
            "…today. Rain again today. Then a heron landed."
        );
    });

    it("stays at the start when the word is near it, or only in the title", () => {
        expect(excerptOf(body, "again")).toMatch(/^Rain/);
        expect(excerptOf(body, "otter")).toMatch(/^Rain/);
    });
});
