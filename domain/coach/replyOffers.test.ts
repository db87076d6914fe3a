import { replyOffers } from "./replyOffers";

const talk = (...lines) =>
    lines.map((text, at) => ({
        id: `m${at}`,
        role: at % 2 ? "assistant" : "user",
        text,
    }));

test("Untangle starts from the user's own short words, never from a card or a story", () => {
    const card = "> Entry, 3 Jan 2027\n> Private";
    const messages = talk(
        `${card}\n\nI'll fail`,
        "",
        card,
        "",
        "So then ".repeat(40),
        ""
    );
    const buttons = { m1: "untangle", m3: "untangle", m5: "untangle" };
    expect(
        [...replyOffers(messages, buttons, false).values()].map(
            ({ thought }) => thought
        )
    ).toEqual(["I'll fail", undefined, undefined]);
});

test("with risk, only the calming buttons are left", () => {
    const messages = talk("a", "", "b", "", "c", "", "d", "");
    const buttons = { m1: "untangle", m3: "goal", m5: "grounding", m7: "478" };
    expect([...replyOffers(messages, buttons, true).keys()]).toEqual([
        "m5",
        "m7",
    ]);
});
