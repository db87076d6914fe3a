import fc from "fast-check";
import { AIM_AND_STEP, shapeOf, THREE_LINES } from "./entryShape";

const texts = fc
    .array(fc.constantFrom("a", " ", "\n", "\n\n", "\r", "First step: ", "🐸"))
    .map(pieces => pieces.join(""));

it.each([THREE_LINES, AIM_AND_STEP])("loses nothing of any text", shape => {
    fc.assert(
        fc.property(texts, text => {
            expect(shape.join(shape.split(text)).trimEnd()).toBe(
                text.trimEnd()
            );
        }),
        { seed: 1, numRuns: 500 }
    );
});

it("stores three things as three lines, and keeps each in its place", () => {
    expect(THREE_LINES.join(["Tea", "Sun", "Jo"])).toBe("Tea\nSun\nJo");
    expect(THREE_LINES.join(["Tea", "", ""])).toBe("Tea");
    expect(THREE_LINES.split("\n\nJo")).toEqual(["", "", "Jo"]);
});

it("finds a first step only where one is named", () => {
    expect(AIM_AND_STEP.split("Swim\n\nFirst step: Pack")).toEqual([
        "Swim",
        "Pack",
    ]);
    expect(AIM_AND_STEP.split("Swim\n\nOr run")).toEqual([
        "Swim\n\nOr run",
        "",
    ]);
});

it("names no first step for a stray space", () => {
    expect(AIM_AND_STEP.join(["Swim", " "])).toBe("Swim");
});

it("leaves gratitude in paragraphs on an open page", () => {
    expect(shapeOf("gratitude", "One\n\nTwo\n\nThree")).toBeNull();
    expect(shapeOf("gratitude", "One\nTwo\nThree\n")).toBe(THREE_LINES);
});
