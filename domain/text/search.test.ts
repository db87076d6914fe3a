import { SEARCH_CASES } from "@/test/builders/searchCases";
import { matchesSearch } from "./search";

describe("matchesSearch", () => {
    it.each(SEARCH_CASES)("%s, searched for %s: %s", (text, search, found) => {
        expect(matchesSearch(text, search)).toBe(found);
    });

    it("matches everything while the search is blank", () => {
        expect(matchesSearch("Walk", " \u200b")).toBe(true);
    });
});
