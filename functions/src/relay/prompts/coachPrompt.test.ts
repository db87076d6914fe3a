import { aReplyRequest } from "@/test/builders/relayRequest";
import { coachPrompt } from "./coachPrompt";

test("an unanswered message and the next one reach the model as one turn", () => {
    const messages = ["I took an overdose", "hello?"].map(text => ({
        role: "user",
        text,
    }));

    expect(coachPrompt(aReplyRequest("", { messages })).slice(2)).toEqual([
        { role: "assistant", content: "I'm listening." },
        { role: "user", content: "I took an overdose\n\nhello?" },
    ]);
});

test("the model is told to point to crisis help, and never to diagnose", () => {
    const [system] = coachPrompt(aReplyRequest("Hello"));

    expect(system.role).toBe("system");
    expect(system.content).toContain("Urge them to contact a crisis line");
    expect(system.content).toContain("Never diagnose");
});
