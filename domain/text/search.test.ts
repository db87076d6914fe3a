import { SEARCH_CASES } from "@/test/builders/searchCases";
import { excerptOf, matchesSearch, splitAtWords } from "./search";

describe("matchesSearch", () => {
    it.each(SEARCH_CASES)("%s, searched for %s: %s", (text, search, found) => {
        expect(matchesSearch(text, search)).toBe(found);
    });

    it("matches everything while the search is blank", () => {
        expect(matchesSearch("Walk", " \u200b")).toBe(true);
    });
});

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

    it.each(SEARCH_CASES)(
        "marks %s for %s only if it is found",
        (text, search, found) => {
            const pieces = splitAtWords(text, search);
            expect(pieces.join("")).toBe(text);
            expect(pieces.length > 1).toBe(found);
        }
    );

    it.each([
        ["Große Straße, then café", "cafe", ["Große Straße, then ", "café"]],
        ["cafe\u0301 open", "CAFE", ["", "cafe\u0301", " open"]],
        ["ok 👍🏽 then", "👍", ["ok ", "👍🏽", " then"]],
        ["walking", "walk king", ["", "walking"]],
    ])("marks whole characters of %s", (text, search, pieces) => {
        expect(splitAtWords(text, search)).toEqual(pieces);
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

    it("keeps apart the lines of a list", () => {
        expect(excerptOf("Frost \r\n\nA call with Sam!\nSoup\n")).toBe(
            "Frost · A call with Sam! Soup"
        );
    });

    it("starts at a whole word shortly before the word found", () => {
        expect(excerptOf(body, "heron")).toBe(
            "…again today. Then a heron landed."
        );
    });

    it("stays at the start when the word is near it, or only in the title", () => {
        expect(excerptOf(body, "again")).toMatch(/^Rain/);
        expect(excerptOf(body, "otter")).toMatch(/^Rain/);
    });
});
