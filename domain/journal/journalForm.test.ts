import { differsFromEntry } from "./journalForm";

const saved = { type: "goal", title: "One", body: "Two\n\nThree" };

test.each([
    { type: "gratitude" },
    { title: "", body: "One\n\nTwo\n\nThree" },
    { body: "Two\nThree" },
])("%j is a change", change => {
    expect(differsFromEntry({ ...saved, ...change }, saved)).toBe(true);
});

test("spaces that saving would trim, or a blank form's type, are no change", () => {
    expect(differsFromEntry({ ...saved, title: "One " }, saved)).toBe(false);
    expect(differsFromEntry({ type: "goal", title: "", body: " " }, null)).toBe(
        false
    );
});
