import { hasOverlongAnswer, lengthProblem } from "./answerLimit";

test.each([
    [2000, null],
    [2001, "An answer holds up to 2,000 characters."],
])("at %i characters the problem is %s", (length, problem) => {
    expect(lengthProblem("a".repeat(length))).toBe(problem);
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
