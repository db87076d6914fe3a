import { messagePreview } from "./messagePreview";

test.each([
    ["A **wrong date** and **useless**.", "A wrong date and useless."],
    ["## Try\n\n- a *walk*\n- _a_ nap", "Try - a walk - a nap"],
    ["***Both***, and **one *in* another**", "Both, and one in another"],
    ["2 * 3 * 4 and snake_case_name", "2 * 3 * 4 and snake_case_name"],
    ["\\*not bold\\*", "*not bold*"],
])("the reply %j is previewed as it reads", (text, preview) => {
    expect(messagePreview({ role: "assistant", text })).toBe(preview);
});

test("what the user typed is never taken for markdown", () => {
    expect(messagePreview({ role: "user", text: "*sigh*" })).toBe(
        "You: *sigh*"
    );
});
