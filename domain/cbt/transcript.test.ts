import { aWorksheet } from "@/test/builders/cbt";
import { transcriptOf } from "./transcript";

const sheet = aWorksheet("insomnia", "bed-means-sleep", {
    sleepConditions: ["none"],
    nightPlace: "The sofa",
});
const snapshot = { sleepChangesSafe: true };
const stepsOf = ({ passages }) =>
    passages.map(({ step, isReadable }) => [step.id, isReadable]);
const idsOf = answered => answered.map(({ question }) => question.id);

it("has the readings and the answered steps", () => {
    expect(stepsOf(transcriptOf(sheet, snapshot, false))).toEqual([
        ["idea", true],
        ["sleep-conditions", true],
        ["night-plan", true],
    ]);
});

it("has only the answers of a locked session", () => {
    expect(stepsOf(transcriptOf(sheet, snapshot, true))).toEqual([
        ["sleep-conditions", false],
        ["night-plan", false],
    ]);
});

it("keeps the answer, but not the advice, of a step that has since been ruled out", () => {
    const sleep = { ...sheet.sleep, areChangesSafe: false };
    const transcript = transcriptOf({ ...sheet, sleep }, snapshot, false);
    expect(stepsOf(transcript)).toContainEqual(["night-plan", false]);
    expect(transcript).toMatchObject({ hasUnsafeAdvice: true, setAside: [] });
});

it("sets aside the answers of a branch that was left", () => {
    const { passages, setAside } = transcriptOf(
        aWorksheet("anxiety", "worry-tree", {
            canAct: ["now"],
            actionLater: "Ring on Monday",
        }),
        null,
        false
    );
    expect(idsOf(passages.flatMap(each => each.answered))).toEqual(["canAct"]);
    expect(idsOf(setAside)).toEqual(["actionLater"]);
});
