import { aWorksheet } from "@/test/builders/cbt";
import { transcriptOf } from "./transcript";

const given = { sleepConditions: ["none"], nightPlace: "The sofa" };
const reread = (standing, isLocked) =>
    transcriptOf(
        aWorksheet("insomnia", "bed-means-sleep", { ...given, ...standing }),
        given,
        isLocked
    ).map(({ step, isReadable }) => [step.id, isReadable]);

it("has the readings and the answered steps", () => {
    expect(reread({}, false)).toEqual([
        ["idea", true],
        ["sleep-conditions", true],
        ["night-plan", true],
    ]);
});

it("has only the answers of a locked session", () => {
    expect(reread({}, true)).toEqual([
        ["sleep-conditions", false],
        ["night-plan", false],
    ]);
});

it("keeps the answer, but not the advice, of a step that has since been ruled out", () => {
    expect(reread({ sleepConditions: ["pregnancy"] }, false)).toContainEqual([
        "night-plan",
        false,
    ]);
});
