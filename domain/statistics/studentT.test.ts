import { studentt } from "jstat";
import { chanceOf, criticalT } from "./studentT";

const FREEDOMS = [1, 2, 5, 5.37, 9, 20, 39.9, 40, 82.5, 350, 3400.25, 20000];

it("gives the values of a printed table", () => {
    expect(criticalT(0.05, 1)).toBeCloseTo(12.706, 3);
    expect(criticalT(0.05, 10)).toBeCloseTo(2.228, 3);
    expect(criticalT(0.001, 30)).toBeCloseTo(3.646, 3);
    expect(chanceOf(1, 1)).toBeCloseTo(0.5, 12);
});

it("finds a score of zero certain, and ignores the sign", () => {
    expect(chanceOf(0, 12)).toBe(1);
    expect(criticalT(1, 12)).toBe(0);
    expect(chanceOf(-2.5, 12)).toBe(chanceOf(2.5, 12));
});

it("gives zero where the chance is too small to hold", () => {
    expect(chanceOf(200, 3650)).toBe(0);
    expect(chanceOf(-Infinity, 12)).toBe(0);
});

describe.each(FREEDOMS)("with %d degrees of freedom", freedom => {
    it("has jStat's p-values to nine digits, far into the tail", () => {
        for (let t = 0.001; t < 35; t *= 1.07) {
            const expected = 2 * studentt.cdf(-t, freedom);
            expect(chanceOf(t, freedom) / expected).toBeCloseTo(1, 9);
        }
    });

    it("has jStat's critical scores to eight digits", () => {
        for (let p = 0.9; p > 1e-7; p /= 1.5) {
            const expected = studentt.inv(1 - p / 2, freedom);
            expect(criticalT(p, freedom) / expected).toBeCloseTo(1, 8);
        }
    });
});
