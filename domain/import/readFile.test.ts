import JSZip from "jszip";
import { aCheckIn } from "@/test/builders/checkIn";
import { openFile as read } from "@/test/builders/importing";

jest.mock("@/domain/archive/format", () => ({
    ...jest.requireActual("@/domain/archive/format"),
    MAX_FILE_BYTES: 100_000,
}));

const zipOf = (name, contents) =>
    new JSZip()
        .file(name, contents)
        .generateAsync({ type: "uint8array", compression: "DEFLATE" });

async function zipStating(size, contents) {
    const zip = Buffer.from(await zipOf("backup.daylio", contents));
    zip.writeUInt32LE(size, zip.indexOf("PK\x01\x02") + 24);
    return zip;
}

const daylioBackup = dayEntries =>
    Buffer.from(
        JSON.stringify({
            customMoods: [{ id: 7, mood_group_id: 2 }],
            dayEntries,
        })
    ).toString("base64");

test.each([
    ["an empty file", " \n", "is empty"],
    [
        "UTF-16",
        Buffer.from("\uFEFFdate,mood\n2024-03-14,3", "utf16le"),
        "CSV UTF-8",
    ],
    [
        "UTF-16 without its mark",
        Buffer.from("date,mood\n2024-03-14,3", "utf16le"),
        "UTF-8",
    ],
    [
        "Latin-1",
        Buffer.from("date,mood\n2024-03-14,così così", "latin1"),
        "CSV UTF-8",
    ],
    [
        "another app's JSON",
        '{"entries":[]}',
        "a kind that Moonpond doesn't know",
    ],
    [
        "JSON that was cut short",
        '{"format":"moonpond","formatV',
        "damaged or incomplete",
    ],
    [
        "a newer format",
        '{"format":"moonpond","formatVersion":99}',
        "newer Moonpond",
    ],
    [
        "a workbook",
        zipOf("xl/workbook.xml", "<x/>"),
        "spreadsheet's own format",
    ],
    ["another zip", zipOf("photo.jpg", "x"), "has no check-ins"],
    [
        "half a zip",
        zipOf("backup.daylio", "x").then(zip => zip.slice(0, 40)),
        "damaged",
    ],
    ["a list that was cut short", '[{"date":"2024', "damaged or incomplete"],
    [
        "a zip that understates its size",
        zipStating(10, "e".repeat(100_001)),
        "100 MB",
    ],
    [
        "a Daylio backup of another shape",
        zipOf("backup.daylio", daylioBackup("?")),
        "as CSV",
    ],
])("refuses %s", async (_, contents, message) => {
    await expect(read(await contents)).rejects.toMatchObject({
        name: "Refusal",
        message: expect.stringContaining(message),
    });
});

test("reads a Daylio backup that is not zipped, and makes nothing up", async () => {
    const { diary } = await read(
        daylioBackup([
            {
                year: 2024,
                month: 1,
                day: 29,
                hour: 7,
                minute: 5,
                mood: 7,
                tags: [99],
            },
            { year: 2023, month: 1, day: 29, mood: 8 },
        ])
    );
    expect(diary.rows).toMatchObject([
        {
            date: { "year-first": "2024-02-29" },
            localTime: "07:05",
            mood: "good",
            tags: [],
        },
        { date: { "year-first": null }, localTime: null, mood: [] },
    ]);
});

test("a field that no record has is left behind", async () => {
    const checkIn = aCheckIn("2027-01-20");
    const { incoming } = await read(
        JSON.stringify({
            format: "moonpond",
            formatVersion: 1,
            scope: { notes: true },
            MoodEntry: [
                { ...checkIn, weather: { rain: true }, constructor: 1 },
            ],
        })
    );
    expect(JSON.parse(JSON.stringify(incoming.records.MoodEntry))).toEqual([
        checkIn,
    ]);
});
