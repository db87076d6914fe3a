import { tallyOf } from "@/domain/tools/whatHelped";
import { aCheckIn } from "@/test/builders/checkIn";
import { callsForNextStep, nextStepFor } from "./nextStep";
import {
    describeNextStep,
    entryStartFor,
    sympathyFor,
} from "./nextStepWording";

const ANSWERS = { "+": "better", "=": "same", "-": "worse" };
const tallies = answers =>
    Object.entries(answers).map(([kind, marks]) =>
        tallyOf(
            kind,
            [...marks].map(mark => ANSWERS[mark])
        )
    );
const low = fields => aCheckIn("2027-01-21", { mood: "low", ...fields });

test.each([
    ["a fresh low", "low", "21T23:30", "21T23:31", true],
    ["one begun before midnight", "awful", "21T23:55", "22T00:10", true],
    ["one counted for last evening", "awful", "21T23:59", "22T02:30", true],
    ["that one, by morning", "awful", "21T23:59", "22T08:00", false],
    ["an okay one", "okay", "21T23:30", "21T23:31", false],
    ["one dated this morning", "low", "21T08:00", "21T23:31", false],
    ["one dated yesterday", "low", "20T23:31", "21T23:31", false],
    ["one without a time", "low", "21", "21T00:10", false],
])("a next step after %s", (_, mood, moment, now, isOffered) => {
    const [localDate, localTime = null] = `2027-01-${moment}`.split("T");
    expect(
        callsForNextStep(
            { mood, localDate, localTime },
            new Date(`2027-01-${now}`)
        )
    ).toBe(isOffered);
});

test.each([
    [[], 5, "coherent", null],
    [["Sad", "Homesick"], 5, "coherent", null],
    [["Anxious"], 3, "coherent", "Anxious"],
    [["Anxious"], null, "coherent", "Anxious"],
    [["Tired", "anxious"], 4, "grounding", "anxious"],
    [["Angry"], 3, "coherent", "Angry"],
    [["Angry"], 5, "box", "Angry"],
    [["Angry", "Panicky"], 5, "grounding", "Panicky"],
])("%j at intensity %s leads to %s", (feelings, intensity, tool, feeling) => {
    expect(nextStepFor({ feelings, intensity }, [])).toEqual({
        tool,
        feeling,
        helped: null,
    });
});

describe("with strong anxiety", () => {
    const felt = { feelings: ["Anxious"], intensity: 5 };

    test.each([
        [{ box: "+" }, "grounding"],
        [{ box: "++==" }, "grounding"],
        [{ box: "++=" }, "box"],
        [{ box: "++", coherent: "+++++++++=" }, "coherent"],
        [{ box: "++", grounding: "++" }, "grounding"],
        [{ grounding: "-" }, "coherent"],
        [{ grounding: "+-" }, "grounding"],
        [{ grounding: "-", coherent: "-", box: "-", 478: "-" }, "grounding"],
    ])("after the answers %j, the tool is %s", (answers, tool) => {
        expect(nextStepFor(felt, tallies(answers)).tool).toBe(tool);
    });

    test("what has helped is said in counts", () => {
        expect(
            describeNextStep(nextStepFor(felt, tallies({ box: "+++=++" })))
        ).toEqual({
            title: "Breathe for a minute",
            detail: "You felt better after 5 of your last 6",
        });
    });

    test("a tool that made it worse gives way to the other sort, however it did before", () => {
        const past = tallies({ grounding: "++++-", box: "+++" });
        expect(nextStepFor(felt, past, "grounding").tool).toBe("box");
        expect(nextStepFor(null, past, "coherent").tool).toBe("grounding");
    });
});

test.each([
    [[], false, "That sounds hard."],
    [["Hopeful"], false, "That sounds hard."],
    [["Hopeful", "Sad"], false, "Feeling sad is hard."],
    [["Anxious", "Tired", "Sad"], false, "Anxious and tired is a lot."],
    [["Suicidal"], true, "That sounds hard."],
])("the frog answers %j", (feelings, showsRisk, words) => {
    expect(sympathyFor(low({ feelings }), showsRisk)).toBe(words);
});

test("an entry starts from the check-in", () => {
    expect(entryStartFor(low({ note: null }))).toEqual({
        prompt: "Feeling low",
    });
});

test("an entry never opens with words that show risk", () => {
    const checkIn = low({ feelings: ["Suicidal"], note: "I want to die" });
    expect(entryStartFor(checkIn, true)).toEqual({ prompt: "Feeling low" });
});
