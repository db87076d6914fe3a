import { readableRecord } from "./readableRecord";

const read = (programId, sessionId, answers) => {
    const record = readableRecord({ programId, sessionId, answers });
    return [
        record.programme,
        record.session,
        ...record.answers.map(({ question, answer }) => [question, answer]),
    ];
};

it("gives questions and answers in words, in the session's order", () => {
    expect(
        read("stress", "solve-what-you-can", {
            problem: 'The "rent",\nagain',
            stresses: [
                { text: "Rent", group: "can-change" },
                { text: "" },
                { text: "Rain" },
            ],
            practiceWent: ["not-done"],
            firstStep: "",
        })
    ).toEqual([
        "Stress",
        "Solve what you can",
        ["How the practice went", "I didn't get to it"],
        ["What is weighing on you", "Rent (Can change)\nRain"],
        ["The problem", 'The "rent",\nagain'],
    ]);
});

it("names the standing answers", () => {
    expect(
        read("insomnia", "standing-answers", {
            sleepConditions: ["shift-work"],
        })
    ).toEqual([
        "Insomnia",
        "Current answers",
        ["What applies to you", "Shift work"],
    ]);
});

it("drops nothing that it does not know or cannot read", () => {
    expect(read("grief", "one", { note: "Kept" })).toEqual([
        "grief",
        "one",
        ["note", "Kept"],
    ]);
    expect(read("stress", "stress-loop", { goal: { a: 1 } }).at(-1)).toEqual([
        "Your small goal",
        '{"a":1}',
    ]);
});
