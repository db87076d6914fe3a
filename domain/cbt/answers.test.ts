import { toggleOption } from "./answers";
import { firstRung } from "./ladder";

describe("tapping an option", () => {
    const options = ["a", "b", "c", "none"].map(id => ({ id }));

    it.each([
        [undefined, ["a"], "b", ["a", "b"]],
        [undefined, ["a", "b"], "a", ["b"]],
        [undefined, ["a", "b"], "none", ["none"]],
        [undefined, ["none"], "c", ["c"]],
        [undefined, ["unknown"], "c", ["c"]],
        [1, ["a"], "b", ["b"]],
        [2, ["a", "b"], "c", ["b", "c"]],
    ])(
        "with a limit of %s, %j and %s gives %j",
        (max, chosen, tapped, result) => {
            expect(toggleOption({ options, max }, chosen, tapped)).toEqual(
                result
            );
        }
    );
});

describe("the first rung", () => {
    const ladder = (...ratings) =>
        ratings.map(rating => ({ text: "A step", rating }));

    it("is the nearest to the suggested rating, and the easier of two as near", () => {
        expect(firstRung(ladder(80, 10, 35), 30).rating).toBe(35);
        expect(firstRung(ladder(40, 20), 30).rating).toBe(20);
    });

    it("is never a frightening or an unrated one", () => {
        expect(firstRung(ladder(60, 90, undefined), 30)).toBeNull();
    });

    it("is the easiest when no rating is suggested", () => {
        expect(firstRung(ladder(90, 60)).rating).toBe(60);
    });
});
