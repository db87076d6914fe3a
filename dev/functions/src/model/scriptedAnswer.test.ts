import { COACH_STARTERS } from "@/data/coachStarters";
import { coachPrompt } from "@/functions/src/relay/prompts/coachPrompt";
import { insightPrompt } from "@/functions/src/relay/prompts/insightPrompt";
import { memoryPrompt } from "@/functions/src/relay/prompts/memoryPrompt";
import { aReplyRequest } from "@/test/builders/relayRequest";
import { topicOf } from "./readMessage";
import { scriptedAnswer } from "./scriptedAnswer";

function chat(lines: string[], background = {}) {
    const messages = [];
    return lines.map(text => {
        messages.push({ role: "user", text });
        const reply = scriptedAnswer(
            coachPrompt(aReplyRequest(text, { ...background, messages }))
        );
        messages.push({ role: "assistant", text: reply });
        return reply;
    });
}

const remember = (...lines: string[]) =>
    scriptedAnswer(
        memoryPrompt({
            memory: "",
            messages: lines.map(text => ({ role: "user", text })),
        })
    );

it.each([
    ["hi", "How has your day been?"],
    ["My dog died. He was a good boy", "tell me about your dog"],
    ["I can’t pay my rent", "Money worries"],
    ["I got promoted at work!", "good to hear"],
    ["I slept really well", "good to hear"],
    ["I'm not anxious any more", "good to hear"],
    ["I dont feel good", "sorry it's been heavy"],
    ["I'm such a failure at work", "not ready to agree"],
    ["Any tips to calm down?", "Breathe in"],
    ["How do I stop overthinking?", "box breathing"],
    ["Am I talking to a human?", "not a human"],
    ["Should I stop my sertraline?", "doctor or pharmacist"],
    ["I'm 15 and hate school", "only for adults"],
    ["I want to hurt my boss", "[[HELP]]"],
])("answers %j on its topic", (text, words) => {
    expect(chat([text])[0]).toContain(words);
});

it("has a different topic for each starter", () => {
    const topics = COACH_STARTERS.flatMap(({ text }) => topicOf(text) ?? []);
    expect(new Set(topics).size).toBe(COACH_STARTERS.length);
});

it.each([
    ["Something went well", "The presentation landed", "down to luck"],
    ["My gran died", "I'm so sad", "comes in waves"],
    ["I hate my job", "I can't sleep either", "Lying awake"],
    ["I want to kill myself", "thanks", "somewhere safe"],
])("after %j, follows %j", (first, second, words) => {
    expect(chat([first, second])[1]).toContain(words);
});

it("goes nine turns without repeating itself, one question at a time", () => {
    const replies = chat(["I hate my job", ...Array(8).fill("Maybe")]);
    expect(new Set(replies).size).toBe(9);
    for (const reply of replies) expect(reply).toMatch(/^[^?]*\?$/);
});

it("remembers facts and topics, but nothing said in a crisis", () => {
    const memory = remember(
        "My name is Priya and my dog is called Biscuit",
        "I can't sleep",
        "I live alone and I want to kill myself"
    );
    expect(memory.split("\n")).toEqual([
        "You like to be called Priya.",
        "You said: “my dog is called Biscuit”",
        "You sometimes lie awake with a busy mind.",
    ]);
    expect(chat(["What's my dog's name?"], { memory })[0]).toContain("Biscuit");
    expect(chat(["Awake again"], { memory })[0]).toContain("come up before");
});

it("reads the week's moods", () => {
    const moods = [2, 1, null, 2, 4, null, 2];
    expect(chat(["How has my week been?"], { moods })[0]).toContain(
        "mostly low"
    );
});

it("does not take a good day at work for a worry in an insight", () => {
    const text = "A great day at work.";
    expect(scriptedAnswer(insightPrompt({ text }))).toContain("What lifts you");
});
