import { FORMAT_VERSION } from "./format";
import { addFields, upgradeFile } from "./upgrade";

const steps = {
    2: [addFields("MoodEntry", ({ note }) => ({ hasNote: note !== null }))],
};

test("an older file gets the new fields, and keeps what cannot be read", () => {
    const file = {
        formatVersion: 1,
        MoodEntry: [{ note: "Hi" }, null, "text", { note: null }],
    };
    upgradeFile(file, steps);

    expect(file).toEqual({
        formatVersion: FORMAT_VERSION,
        MoodEntry: [
            { note: "Hi", hasNote: true },
            null,
            "text",
            { note: null, hasNote: false },
        ],
    });
});

test("a file of today's format is left as it is", () => {
    const file = { formatVersion: FORMAT_VERSION, MoodEntry: [{ note: "Hi" }] };
    upgradeFile(file, steps);

    expect(file.MoodEntry).toEqual([{ note: "Hi" }]);
});
