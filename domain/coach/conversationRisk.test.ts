import { conversationRisk } from "./conversationRisk";

test.each([
    [["I took an overdose", "hello?"], false, "crisis", true],
    [["I can't do this any more", "Never mind"], false, "concern", false],
    [["I came close last night", "Never mind"], true, "concern", false],
    [["Work was dull", "hello?"], false, "none", false],
])(
    "%j, flagged by the model: %s, is %s",
    (texts, needsHelp, level, isUrgent) => {
        const messages = [
            ...texts.map(text => ({ role: "user", text })),
            { role: "assistant", text: "Are you thinking about suicide?" },
        ];
        expect(conversationRisk({ messages, needsHelp })).toEqual({
            level,
            isUrgent,
        });
    }
);
