import { hasOverlongAnswer, lengthNotice } from "./answerLimit";

test.each([
    [1799, undefined, null],
    [2000, 2000, null],
    [2001, 2000, "An answer holds up to 2,000 characters."],
])("at %i characters the limit shown is %s", (length, limit, error) => {
    expect(lengthNotice("a".repeat(length))).toEqual({ limit, error });
});

test.each(["list", "sort", "ladder"])(
    "each row of a %s has the limit to itself",
    kind => {
        const questions = [{ id: "worries", kind }];
        const rows = (...lengths) => ({
            worries: lengths.map(length => ({ text: "a".repeat(length) })),
        });
        expect(hasOverlongAnswer(questions, rows(2000, 2000))).toBe(false);
        expect(hasOverlongAnswer(questions, rows(5, 2001))).toBe(true);
    }
);
