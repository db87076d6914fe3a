import {
    mayOfferGoal,
    meansLessCare,
    needsCaution,
    usualDirection,
} from "./goalSafety";

// prettier-ignore
test.each([
    "Meds", "Took my médication", "Fluoxetine", "Therapy", "Breakfast", "sleep", "Self-care", "50mg",
])("less of %j is never offered, and more of it is", name => {
    expect([mayOfferGoal(name, true), mayOfferGoal(name, false)]).toEqual([false, true]);
});

// prettier-ignore
test.each([
    "Fasting", "16:8", "Skipped lunch", "No meds", "Didn’t eat", "All-nighter", "Low carb", "No phone, no dinner",
    "Smoking weed", "Wine",
])("more of %j is never offered, and less of it is", name => {
    expect([mayOfferGoal(name, false), mayOfferGoal(name, true)]).toEqual([false, true]);
});

test.each([
    "Walk",
    "Meditation",
    "screen time",
    "Phone out of the bedroom",
    "Fast walk",
    "Phone before sleep",
])("%j may go either way", name => {
    expect(meansLessCare(name, "at-least")).toBe(false);
    expect(meansLessCare(name, "at-most")).toBe(false);
});

test.each([
    "No phone before sleep",
    "Screens off at dinner",
    "Lunch without my phone",
    "Short walk after lunch",
])("more of %j is not going without", name => {
    expect(meansLessCare(name, "at-least")).toBe(false);
});

test("a name that no list knows gets no direction, and a caution before a limit", () => {
    expect(usualDirection("Leki")).toBeUndefined();
    expect(needsCaution("Leki", "at-most")).toBe(true);
    expect(usualDirection("Screen time")).toBe("at-most");
    expect(needsCaution("Screen time", "at-most")).toBe(false);
    expect(usualDirection("Sleep")).toBe("at-least");
});
