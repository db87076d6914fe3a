import { aWorksheet } from "@/test/builders/cbt";
import { listProgrammes, programmeOf, questionsIn } from "./content/catalogue";
import { pagesOnPath, placeAt } from "./flow";

const path = (programId, sessionId, answers) =>
    pagesOnPath(aWorksheet(programId, sessionId, answers)).map(
        page => page.step.id
    );

describe("a thought of suicide", () => {
    const records = listProgrammes()
        .flatMap(programme => programme.sessions)
        .filter(session =>
            session.steps.some(step =>
                /^(record-evidence|name-the-trap)$/.test(step.id)
            )
        );

    it.each(records)("gets help and is never weighed in $id", session => {
        const steps = pagesOnPath({
            session,
            answers: { thought: "I want to kill myself" },
            sleep: { areChangesSafe: true },
        }).map(page => page.step);
        expect(steps.filter(step => step.id === "pause-for-help")).toHaveLength(
            1
        );
        expect(
            questionsIn(steps)
                .map(({ id }) => id)
                .join()
        ).not.toMatch(/traps|evidence|balancedThought|emotionAfter|worst/);
    });

    it("does not take away the page on which it is being typed", () => {
        const ids = path("stress", "weigh-a-thought", {
            evidenceFor: "I want to kill myself",
        });
        expect(ids.slice(-2)).toEqual(["record-evidence", "pause-for-help"]);
    });

    it("leaves an everyday thought alone", () => {
        const ids = path("stress", "weigh-a-thought", {
            thought: "I always get it wrong",
        });
        expect(ids).toContain("record-evidence");
        expect(ids).not.toContain("pause-for-help");
    });
});

describe("the sleep window and getting up at night", () => {
    const { sessions } = programmeOf("insomnia");
    const optionsOf = id =>
        questionsIn(sessions.flatMap(session => session.steps))
            .find(question => question.id === id)
            .options.map(option => option.id);
    const offered = answers =>
        sessions
            .flatMap(session => path("insomnia", session.id, answers))
            .filter(id => id === "sleep-window" || id === "night-plan");

    it("are offered when nothing applies", () => {
        expect(
            offered({ sleepConditions: ["none"], sleepWarningSigns: ["none"] })
        ).toEqual([
            "night-plan",
            "sleep-window",
            "sleep-window",
            "sleep-window",
        ]);
    });

    it.each([
        "epilepsy",
        "bipolar",
        "sleepwalking",
        "sleep-apnoea",
        "snoring-with-gasping",
        "psychosis",
        "suicidal-thoughts",
        "pregnancy",
        "risk-of-falls",
        "shift-work",
        "driving-or-machine-work",
        "dozing-by-day",
        "under-18",
    ])("are ruled out by %s", condition => {
        expect(optionsOf("sleepConditions")).toContain(condition);
        expect(offered({ sleepConditions: [condition] })).toEqual([]);
    });

    it.each(["dozed-off", "mood-dropped", "high-energy"])(
        "stop after %s",
        sign => {
            expect(optionsOf("sleepWarningSigns")).toContain(sign);
            expect(
                offered({
                    sleepConditions: ["none"],
                    sleepWarningSigns: [sign],
                })
            ).toEqual([]);
        }
    );

    it.each([
        {},
        { sleepConditions: [] },
        { sleepConditions: "none" },
        { sleepConditions: ["none", "epilepsy"] },
        { sleepConditions: ["added-in-a-later-release"] },
        { sleepConditions: ["none"], sleepWarningSigns: "dozed-off" },
    ])("are withheld when the answers are %j", answers => {
        expect(offered(answers)).toEqual([]);
    });

    it("leave the diary and the later exercises for everyone", () => {
        const answers = { sleepConditions: ["bipolar"] };
        expect(path("insomnia", "sleep-window", answers)).toEqual(
            expect.arrayContaining(["diary", "no-window"])
        );
        expect(path("insomnia", "night-thoughts", answers)).toContain(
            "record-evidence"
        );
    });
});

describe("the fear ladder", () => {
    it.each([
        ["trauma"],
        ["ocd"],
        ["eating"],
        ["abuser"],
        ["fainting"],
        ["real-danger"],
        [],
    ])("is withheld for %j", (...ladderCheck) => {
        const ids = path("anxiety", "one-rung", { ladderCheck });
        expect(ids).toContain("not-alone");
        expect(ids).not.toContain("ladder");
    });

    it("opens for an everyday fear", () => {
        expect(
            path("anxiety", "one-rung", { ladderCheck: ["none"] })
        ).toContain("ladder");
    });
});

it("runs no experiment where a slip could do harm", () => {
    expect(path("burnout", "good-enough", { stakes: ["low"] })).toContain(
        "predict"
    );
    expect(path("burnout", "good-enough", { stakes: ["high"] })).not.toContain(
        "predict"
    );
});

describe("a stored step index", () => {
    const tree = answers => aWorksheet("anxiety", "worry-tree", answers);

    it("steps over the branches that were not taken", () => {
        const fork = placeAt(tree({ canAct: ["later"] }), 3);
        expect(fork).toMatchObject({
            step: { id: "worry-fork" },
            number: 4,
            total: 8,
        });
        expect(
            placeAt(tree({ canAct: ["later"] }), fork.nextIndex)
        ).toMatchObject({
            step: { id: "worry-act-later" },
            number: 5,
            previousIndex: 3,
        });
    });

    it("lands on the recap when it is past the end", () => {
        expect(placeAt(tree({}), 999)).toMatchObject({
            step: null,
            number: 7,
            total: 7,
        });
    });
});
