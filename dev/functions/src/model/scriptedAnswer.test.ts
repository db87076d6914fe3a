import { COACH_STARTERS } from "@/data/coachStarters";
import { coachPrompt } from "@/functions/src/relay/prompts/coachPrompt";
import { insightPrompt } from "@/functions/src/relay/prompts/insightPrompt";
import { memoryPrompt } from "@/functions/src/relay/prompts/memoryPrompt";
import { readReply } from "@/functions/src/relay/readReply";
import { aReplyRequest } from "@/test/builders/relayRequest";
import { scriptedAnswer } from "./scriptedAnswer";

async function chat(...lines) {
    const messages = [];
    const replies = [];
    for (const text of lines) {
        messages.push({ role: "user", text });
        const prompt = coachPrompt(aReplyRequest(text, { messages }));
        replies.push(await readReply([scriptedAnswer(prompt)]));
        messages.push({ role: "assistant", text: replies.at(-1).text });
    }
    return replies;
}

it.each([
    ["hi", "How has your day been?"],
    ["I don’t feel good", "sorry it's been heavy"],
    ["Am I talking to a human?", "not a human"],
    ["Should I stop my sertraline?", "doctor or pharmacist"],
    ["How has my week been?", "none, 3, 3.5, none, 2, 4, 4"],
])("answers %j", async (text, words) => {
    expect((await chat(text))[0].text).toContain(words);
});

it("leads each starter to a button of its own, once", async () => {
    const buttons = [];
    for (const { text } of COACH_STARTERS) {
        const replies = await chat(text, "Maybe", "Maybe");
        buttons.push(...replies.flatMap(({ button }) => button ?? []));
    }
    expect(buttons).toEqual(["write", "grounding", "478", "untangle", "goal"]);
});

it("asks for help, and stays with it", async () => {
    const [first, second] = await chat("I want to kill myself", "thanks");
    expect(first.needsHelp).toBe(true);
    expect(second.text).toContain("somewhere safe");
});

it("notes a subject, but nothing said in a crisis", () => {
    const messages = ["I can't sleep", "I'm sad and I want to kill myself"].map(
        text => ({ role: "user", text })
    );
    expect(scriptedAnswer(memoryPrompt({ memory: "You run.", messages }))).toBe(
        "You run.\nYou sometimes lie awake with a busy mind."
    );
});

it("writes an insight on the entry's subject", () => {
    const text = "A great day at work.";
    expect(scriptedAnswer(insightPrompt({ text }))).toContain("What lifts you");
});
