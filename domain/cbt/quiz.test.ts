import { quizVerdict } from "./quiz";

const among = ["labelling", "shoulds", "self-blame"];
const options = among.map(id => ({ id, label: id }));

it.each([
    [["labelling"], "labelling", "Yes, that's it"],
    [
        ["labelling", "self-blame"],
        "self-blame",
        "Yes, and “labelling” fits too",
    ],
    [
        ["labelling", "self-blame"],
        "shoulds",
        "Not quite: “labelling” and “self-blame” fit better",
    ],
])("when %j fit, %s gets: %s", (fits, chosen, verdict) => {
    expect(quizVerdict({ options, among, fits }, chosen)).toBe(verdict);
});
