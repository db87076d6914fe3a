import { titleFrom } from "./conversationRules";

test.each([
    ["Hi", "Hi"],
    ["I can't sleep.", "I can't sleep"],
    ["Why do I do this? Every time.", "Why do I do this?"],
    ["Hi. Work was awful today. Again.", "Hi. Work was awful today"],
    ["I only slept for 4.5 hours", "I only slept for 4.5 hours"],
    ["Things on my mind\n- rent\n- Mum", "Things on my mind"],
    [
        "I keep replaying tomorrow's meeting in my head.",
        "I keep replaying tomorrow's meeting in…",
    ],
    ["🐸".repeat(50), `${"🐸".repeat(39)}…`],
])("%j is titled %j", (message, title) => {
    expect(titleFrom(message)).toBe(title);
});
