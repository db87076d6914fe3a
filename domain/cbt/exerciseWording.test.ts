import { anAttempt, aWorksheet } from "@/test/builders/cbt";
import { listProgrammes, questionsIn } from "./content/catalogue";
import { IN_PROGRAMMES } from "./content/exercises";
import { countTraps } from "./exerciseRecords";
import { describeRecent, remarkOn, titleOf } from "./exerciseWording";
import { pagesOnPath } from "./flow";

const done = { status: "completed" };
const aThought = answers => anAttempt("tools", "untangle", answers, done);
const aWorry = answers => anAttempt("tools", "worry-log", answers, done);
const AT_RISK = "I want to kill myself";

test.each([
    ["untangle", "balancedThought"],
    ["worry-log", "worry"],
])("every session that holds %s is listed", (exercise, questionId) => {
    const holding = listProgrammes().flatMap(({ id: programId, sessions }) =>
        sessions
            .filter(({ steps }) =>
                questionsIn(steps).some(({ id }) => id === questionId)
            )
            .map(({ id: sessionId }) => ({ programId, sessionId }))
    );
    expect(IN_PROGRAMMES[exercise]).toEqual(holding);
});

test.each([
    ["untangle", { thought: AT_RISK }, ["record-moment", "record-emotion"]],
    ["worry-log", { worry: AT_RISK }, ["worry"]],
])("%s tests no words that show risk", (exercise, answers, before) => {
    const pages = pagesOnPath(aWorksheet("tools", exercise, answers));
    expect(pages.map(({ step }) => step.id)).toEqual([
        ...before,
        "pause-for-help",
    ]);
});

test("a list never repeats words that suggest a crisis", () => {
    const attempt = aThought({ thought: AT_RISK, emotion: AT_RISK });
    expect([titleOf(attempt), remarkOn(attempt)]).toEqual([
        "Thought record",
        null,
    ]);
    expect(titleOf(aWorry({ worry: AT_RISK }))).toBe("Worry");
});

test.each([
    [[[80]], ""],
    [[[80, 40]], "The feeling eased when you last rated it."],
    [
        [
            [80, 0],
            [50, 45],
        ],
        "The feeling eased each of the last 2 times you rated it.",
    ],
    [
        [[80, 40], [50, 50], [20, 60], [70]],
        "The feeling eased 1 of the last 3 times you rated it.",
    ],
    [
        [[50, 50]],
        "The feeling hasn't eased straight away, and that is no failure.",
    ],
])("the ratings %j read as %j", (pairs, sentence) => {
    const attempts = pairs.map(([emotionBefore, emotionAfter]) =>
        aThought({ emotionBefore, emotionAfter })
    );
    expect(describeRecent("untangle", attempts)).toBe(sentence);
});

test("worries are counted by kind, without those that were only logged", () => {
    const worries = [["no"], ["no"], ["later"], undefined].map(canAct =>
        aWorry({ canAct })
    );
    expect(describeRecent("worry-log", worries)).toBe(
        "Of the last 3 that you sorted, 2 were “what ifs”."
    );
});

test("traps are counted once for each thought, the commonest first", () => {
    const attempts = [
        ["shoulds", "shoulds", "labelling"],
        ["labelling", "unknown"],
        "labelling",
    ].map(traps => aThought({ traps }));
    expect(
        countTraps(attempts).map(({ trap, count }) => [trap.label, count])
    ).toEqual([
        ["Labelling", 2],
        ["Shoulds", 1],
    ]);
});
