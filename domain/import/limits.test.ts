import JSZip from "jszip";
import { diaryOf } from "@/test/builders/importing";
import {
    MAX_CELL_LENGTH,
    MAX_RECORDS,
    MAX_ROWS,
    MAX_TABLE_BYTES,
    MAX_TAGS,
} from "./limits";

const HEADER = "date,mood,note\r\n";
const ROW = "2024-03-14,3,";

const withTags = count =>
    [
        "date,mood,tags",
        ...Array.from({ length: count }, (_, tag) => `${ROW}tag ${tag}`),
    ].join("\n");

test.each([
    ["25 MB", () => Buffer.alloc(MAX_TABLE_BYTES + 1, "a")],
    [
        "25 MB",
        () =>
            new JSZip()
                .file("MoodEntry.csv", Buffer.alloc(MAX_TABLE_BYTES + 1))
                .generateAsync({ type: "uint8array" }),
    ],
    ["100,000 rows", () => HEADER + `${ROW}\r\n`.repeat(MAX_ROWS + 1)],
    ["100,000 rows", () => HEADER + "1\r\n".repeat(7_000_000)],
    [
        "33,333 rows",
        () => "date,mood am,mood pm\n" + `${ROW}4\n`.repeat(33_334),
    ],
    [
        "25,000 records",
        () =>
            JSON.stringify(
                Array(MAX_RECORDS + 1).fill({ date: "2024-3-14", scores: [3] })
            ),
    ],
    [
        "500,000 values",
        () => "date,mood,tags\n" + `${ROW}${"a;".repeat(1_000)}\n`.repeat(501),
    ],
    [
        "7,500,000 cells",
        () => HEADER + `${ROW}${",".repeat(2_000)}\n`.repeat(3_750),
    ],
    ["2,500 columns", () => HEADER + ROW + "1,".repeat(2_500)],
    ["2,000 tags", () => withTags(MAX_TAGS + 1)],
    ["Row 2 is longer", () => HEADER + ROW + "a".repeat(MAX_CELL_LENGTH + 1)],
    ["Row 2 is longer", () => HEADER + ROW + ",".repeat(4_000_000)],
])("refuses with “%s” (%#)", async (message, contents) => {
    await expect(diaryOf(await contents())).rejects.toThrow(message);
});

test("a file at a limit is read whole", async () => {
    const note = '🐸"\n,'.repeat(MAX_CELL_LENGTH / 4);
    const row = `${ROW}"${note.replaceAll('"', '""')}"\n`;
    const { rows } = await diaryOf(HEADER + row.repeat(15));
    expect(rows.map(each => each.note === note)).toEqual(Array(15).fill(true));
    expect((await diaryOf(withTags(MAX_TAGS))).rows).toHaveLength(MAX_TAGS);
});

test("empty rows do not count towards the limit", async () => {
    const { rows } = await diaryOf(
        `${HEADER}${ROW}\n${",\n".repeat(MAX_ROWS)}`
    );
    expect(rows).toHaveLength(1);
});
