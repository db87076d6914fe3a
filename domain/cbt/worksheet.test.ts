import fc from "fast-check";
import { aWorksheet } from "@/test/builders/cbt";
import { listProgrammes, questionsIn } from "./content/catalogue";
import { readableRecord } from "./readableRecord";
import { quotesFor, recapOf } from "./worksheet";

const idsOf = answered => answered.map(({ question }) => question.id);
const stepOf = (sheet, id) => sheet.session.steps.find(step => step.id === id);

it("recaps the user's answers, the emotion before and after, and the practice", () => {
    const recap = recapOf(
        aWorksheet("stress", "weigh-a-thought", {
            situation: "  ",
            thought: "I'm behind",
            emotionBefore: 80,
            emotionAfter: 0,
            practice: ["on-paper"],
        })
    );
    expect(recap.shifts).toEqual([
        { label: "The emotion", before: 80, after: 0 },
    ]);
    expect(idsOf(recap.answered)).toEqual(["thought"]);
    expect(recap.practice).toBe("Two thought records on paper");
});

it("shows a rating alone when its partner was skipped", () => {
    const recap = recapOf(
        aWorksheet("stress", "weigh-a-thought", { emotionBefore: 80 })
    );
    expect(recap.shifts).toEqual([]);
    expect(idsOf(recap.answered)).toEqual(["emotionBefore"]);
});

it("sets a rating against the one from the first session", () => {
    const sheet = aWorksheet(
        "burnout",
        "what-must-change",
        { exhaustion: 50 },
        { "running-on-empty": { exhaustion: 85 } }
    );
    expect(recapOf(sheet).shifts).toEqual([
        { label: "Exhaustion", before: 85, after: 50 },
    ]);
});

it.each(["record-evidence", "record-balance"])(
    "shows the thought on %s",
    id => {
        const sheet = aWorksheet("stress", "weigh-a-thought", {
            thought: "I'm behind",
        });
        expect(idsOf(quotesFor(stepOf(sheet, id), sheet))).toEqual(["thought"]);
    }
);

it("reads imported answers of any shape as text", () => {
    const sessions = listProgrammes().flatMap(({ id, sessions }) =>
        sessions.map(session => [id, session])
    );
    const odd = fc.oneof(
        fc.jsonValue(),
        fc.array(
            fc.record({
                text: fc.jsonValue(),
                rating: fc.jsonValue(),
                group: fc.jsonValue(),
            })
        )
    );
    fc.assert(
        fc.property(
            fc.constantFrom(...sessions),
            odd,
            ([programId, session], value) => {
                const answers = Object.fromEntries(
                    questionsIn(session.steps).map(({ id }) => [id, value])
                );
                const { shifts } = recapOf(
                    aWorksheet(programId, session.id, answers)
                );
                expect(
                    shifts.every(({ after }) => after >= 0 && after <= 100)
                ).toBe(true);
                for (const { answer } of readableRecord({
                    programId,
                    sessionId: session.id,
                    answers,
                }).answers)
                    expect(typeof answer).toMatch(/string|number/);
            }
        ),
        { seed: 7, numRuns: 300 }
    );
});
