import fc from "fast-check";
import Papa from "papaparse";
import { addDays } from "@/domain/dates/localDate";
import { MOODS } from "@/domain/entities/moodEntry";
import { withColumn } from "@/domain/import/columns/column";
import { NO_ANSWERS } from "@/domain/import/diary";
import { readOpenTable } from "@/domain/import/openTable";
import { noProgress } from "@/domain/work/progress";
import { testContext } from "@/test/builders/context";
import { openFile } from "@/test/builders/importing";
import { previewImport } from "./previewImport";

const HEADINGS = [
    "Thoughts",
    "Notiz",
    "Sleep",
    "Tags",
    "Emotion",
    "Time",
    "Intensity",
    "Yoga",
    "Week",
    "天气",
];
const TICKS = { 1: true, yes: true, TRUE: true, 0: false, nein: false };
const KINDS_OF_CELL = [
    Object.keys(TICKS),
    ["2", "4", "7.5", "-3", "4200"],
    ["swim", "piano", "swim, piano", "choir | tea", "calm", "poor"],
    ["08:15", "21:30", "Evening"],
    [
        "use <b> and &amp;",
        'She said "hi"; I left.',
        "Two\nlines of writing here",
    ],
];
const ROLES = [
    "time",
    "feelings",
    "tags",
    "habit",
    "amount",
    "intensity",
    "note",
    "leftOut",
];
const ROWS = 8;

const cellsFrom = cell => fc.array(cell, { minLength: ROWS, maxLength: ROWS });
const mostly = (usual, odd) =>
    cellsFrom(
        fc.oneof(
            { arbitrary: usual, weight: 6 },
            { arbitrary: fc.constantFrom("", ...odd), weight: 1 }
        )
    );

const anyColumn = fc.record({
    heading: fc.constantFrom(...HEADINGS),
    cells: fc
        .constantFrom(...KINDS_OF_CELL)
        .chain(kind =>
            mostly(fc.constantFrom("", ...kind), KINDS_OF_CELL.flat())
        ),
    chosenRole: fc.option(fc.constantFrom(...ROLES), { freq: 2 }),
});

const anyTable = fc.record({
    dates: mostly(
        fc.nat(900).map(days => addDays("2024-01-01", days)),
        ["soon"]
    ),
    moods: mostly(fc.constantFrom(...MOODS), ["forgot"]),
    others: fc.uniqueArray(anyColumn, { selector: column => column.heading }),
    delimiter: fc.constantFrom(",", ";", "\t"),
});

/** Whether a check-in holds what a cell said, in any of its fields. */
function holds(checkIn, tagNames, heading, cell) {
    const names = [...tagNames, ...checkIn.feelings].join(" ").toLowerCase();
    const [hours, minutes = 0] = cell.split(":").map(Number);
    const number = hours + minutes / 60;
    return (
        checkIn.localTime === cell ||
        checkIn.note?.includes(cell) ||
        [checkIn.intensity, ...Object.values(checkIn.amounts)].includes(
            number
        ) ||
        cell
            .toLowerCase()
            .split(/[\s,;|]+/)
            .every(word => names.includes(word)) ||
        (heading &&
            tagNames.includes(heading) ===
                (TICKS[cell] ?? (Number.isNaN(number) ? null : number > 0)))
    );
}

test("every cell of a table ends in a record, or in a column or row that the preview names", async () => {
    const context = await testContext();
    await fc.assert(
        fc.asyncProperty(
            anyTable,
            async ({ dates, moods, others, delimiter }) => {
                const rows = dates
                    .map((date, row) => [
                        date,
                        moods[row],
                        ...others.map(({ cells }) => cells[row]),
                    ])
                    .filter(cells => cells.some(Boolean));
                const headings = [
                    "Date",
                    "Mood",
                    ...others.map(({ heading }) => heading),
                ];
                const open = await openFile(
                    Papa.unparse([headings, ...rows], { delimiter })
                );
                let { columns } = open;
                for (const [place, { chosenRole: role }] of others.entries())
                    if (role)
                        columns = withColumn(columns, {
                            ...columns[place + 2],
                            role,
                        });

                const source = await readOpenTable(open, columns, noProgress);
                const { incoming, summary } = await previewImport(
                    context,
                    source,
                    NO_ANSWERS
                );
                const { MoodEntry, ActivityTag } = incoming.records;
                const named = source.diary.leftBehind
                    .map(({ detail }) => detail)
                    .join();
                const kept = rows.filter(
                    (_, row) =>
                        !summary.skipped.some(
                            ({ record }) => record === row + 1
                        )
                );

                expect(
                    MoodEntry.map(each => [each.localDate, each.mood])
                ).toEqual(kept.map(cells => cells.slice(0, 2)));
                const lost = kept.flatMap((cells, row) => {
                    const checkIn = MoodEntry[row];
                    const tagNames = ActivityTag.filter(({ id }) =>
                        checkIn.tagIds.includes(id)
                    ).map(({ name }) => name);
                    return columns
                        .slice(2)
                        .filter(
                            ({ index, name }) =>
                                cells[index] && !named.includes(`“${name}”`)
                        )
                        .filter(
                            ({ index, name, role }) =>
                                !holds(
                                    checkIn,
                                    tagNames,
                                    role === "habit" && name,
                                    cells[index]
                                )
                        )
                        .map(({ index, role }) => `${cells[index]} as ${role}`);
                });
                expect(lost).toEqual([]);
            }
        ),
        { seed: 16, numRuns: 200 }
    );
});
