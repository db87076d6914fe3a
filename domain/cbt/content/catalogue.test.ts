import glyphs from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import { resolveReference } from "@/domain/cbt/worksheet";
import { assessRisk } from "@/domain/risk/assessRisk";
import released from "@/test/fixtures/cbt/released-ids.json";
import { collectionOf, listProgrammes, questionsIn } from "./catalogue";
import { stepSchema } from "./programme";

const programmes = listProgrammes();
const sessions = programmes.flatMap(programme =>
    programme.sessions.map((session, index) => ({ programme, session, index }))
);
const idsOf = things => things.map(({ id }) => id);
const repeatsIn = values =>
    values.filter((value, at) => values.indexOf(value) !== at);

it("has four programmes of six sessions, each opening with its offer and cautions", () => {
    expect(idsOf(programmes)).toEqual([
        "stress",
        "burnout",
        "anxiety",
        "insomnia",
    ]);
    expect(sessions).toHaveLength(24);
    for (const programme of programmes)
        expect(programme.sessions[0].steps[0]).toMatchObject({
            id: "before-you-begin",
            offer: { title: expect.any(String) },
            caution: expect.any(String),
            links: ["help"],
        });
});

it("repeats no title, reading, example or takeaway", () => {
    const texts = sessions.flatMap(({ session }) => [
        session.id,
        session.title,
        session.takeaway,
        ...session.steps.flatMap(step =>
            [
                step.body,
                step.example?.text ?? [],
                step.drawing?.description ?? [],
            ].flat()
        ),
    ]);
    expect(repeatsIn(texts)).toEqual([]);
});

it("still has every id that a released version could store", () => {
    const programme = collectionOf("tools");
    const exercises = programme.sessions.map(session => ({
        programme,
        session,
    }));
    const ids = [...sessions, ...exercises].flatMap(({ programme, session }) =>
        questionsIn(session.steps).flatMap(question => {
            const path = `${programme.id}/${session.id}/${question.id}:${question.kind}`;
            const choices = idsOf(question.options ?? question.groups ?? []);
            return [path, ...choices.map(id => `${path} ${id}`)];
        })
    );
    const missing = released
        .map(line => line.split(" "))
        .flatMap(([path, ...choices]) => [
            path,
            ...choices.map(id => `${path} ${id}`),
        ])
        .filter(id => !ids.includes(id));
    expect(missing).toEqual([]);
});

const curve = sessions
    .flatMap(({ session }) => session.steps)
    .find(step => step.drawing?.kind === "curve").drawing;

it.each([
    { use: "no-such-step" },
    { id: "idea", title: "Idea", drawing: { ...curve, description: "" } },
    { id: "idea", title: "Idea", drawing: { ...curve, line: [1, 2, 3] } },
    { id: "idea", title: "Idea", drawing: { ...curve, kind: "loop" } },
    { id: "idea", title: "Idea", bodyy: ["A misspelt field"] },
    {
        id: "ask",
        title: "Ask",
        questions: [
            { kind: "choice", id: "a", label: "A", options: "unknown" },
        ],
    },
])("refuses the step %j", step => {
    expect(stepSchema.safeParse(step).success).toBe(false);
});

describe.each(sessions)(
    "$programme.id: $session.id",
    ({ programme, session, index }) => {
        const { steps } = session;
        const questions = questionsIn(steps);

        it("has a look back, an idea, an example, an exercise and a practice", () => {
            if (index > 0)
                expect(steps[0].quotes[0]).toMatch(
                    `${programme.sessions[index - 1].id}.`
                );
            expect(idsOf(steps)).toContain("idea");
            expect(steps.some(step => step.example)).toBe(true);
            expect(questions.some(({ kind }) => kind === "text")).toBe(true);
            expect(questions.at(-1).id).toMatch(/practice$/i);
        });

        it("draws its idea, on a step that no branch leaves out", () => {
            const idea = steps.find(({ id }) => id === "idea");
            expect(idea.drawing.description).toMatch(/\.$/);
            expect(idea.when ?? idea.challenges).toBeUndefined();
        });

        it("uses each id once, and only icons that exist", () => {
            expect(repeatsIn(idsOf(steps))).toEqual([]);
            expect(repeatsIn(idsOf(questions))).toEqual([]);
            const icons = [
                ...JSON.stringify(steps).matchAll(/"icon":"(.*?)"/g),
            ];
            expect(
                icons.map(([, name]) => name).filter(name => !glyphs[name])
            ).toEqual([]);
        });

        it("refers only to what has already been asked", () => {
            const sheet = { programme, session, answers: {}, earlier: {} };
            const past = programme.sessions
                .slice(0, index)
                .flatMap(each => each.steps);
            steps.forEach((step, at) => {
                const asked = questionsIn([...past, ...steps.slice(0, at + 1)]);
                const references = [
                    ...step.quotes,
                    ...step.questions.map(question => question.before),
                    step.when?.answer,
                ].filter(Boolean);
                for (const reference of references)
                    expect(asked).toContain(
                        resolveReference(reference, sheet)?.question
                    );
                if (step.when?.answer)
                    expect(
                        idsOf(
                            resolveReference(step.when.answer, sheet).question
                                .options
                        )
                    ).toContain(step.when.is ?? step.when.isNot);
            });
        });
    }
);

describe("across all questions", () => {
    const questions = questionsIn(
        sessions.flatMap(({ session }) => session.steps)
    );

    it("gives every quiz a right and a wrong answer among its options", () => {
        for (const { options, among, fits } of questions.filter(
            ({ kind }) => kind === "quiz"
        )) {
            expect(idsOf(options)).toEqual(expect.arrayContaining(among));
            expect(among).toEqual(expect.arrayContaining(fits));
            expect(fits.length).toBeLessThan(among.length);
        }
    });

    it("suggests no item that reads as a risk", () => {
        const suggestions = questions.flatMap(
            question => question.suggestions ?? []
        );
        expect(
            suggestions.filter(text => assessRisk(text).level !== "none")
        ).toEqual([]);
    });
});
