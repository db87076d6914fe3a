import type { LocalDate } from "@/domain/dates/localDate";
import { type Diary, hasDate } from "@/domain/import/diary";
import { mapInSteps } from "@/domain/work/inSteps";
import { type Progress, stageOf } from "@/domain/work/progress";
import { cellsOf, formatOf } from "./columns";
import { findDateOrder } from "./dateOrder";
import { moodReader } from "./moods";
import { detailsReader } from "./readDetails";
import { whenReader } from "./readWhen";
import { readTable } from "./table";

const CELLS_IN_EXCERPT = 5;

/** Any table with a date and a mood: Daylio's, our own or a hand-made one. */
export async function readCsv(
    text: string,
    today: LocalDate,
    progress: Progress
): Promise<Diary> {
    const table = readTable(text);
    const { columns, headings } = table.header;
    const format = formatOf(columns);

    const rows = table.rows.map(row => ({
        row,
        cell: cellsOf(row.cells, columns),
    }));
    const cells = rows.map(({ cell }) => cell);

    const readWhen = whenReader(columns, cells, today);
    const lines = await mapInSteps(
        rows,
        stageOf(progress, 0, 0.5),
        ({ row, cell }) => ({ row, cell, when: readWhen(cell) })
    );
    const dated = lines.filter(({ when }) => hasDate(when.readings));

    const readMood = moodReader({
        heading: cellsOf(headings, columns)("mood"),
        values: dated.map(({ cell }) => cell("mood")),
        isDaylio: format === "daylio-csv",
    });
    const readDetails = detailsReader(format, cells);
    return {
        format,
        dateOrder: findDateOrder(dated.map(({ when }) => when)),
        unreadTimes: dated.filter(({ when }) => when.isTimeUnread).length,
        rows: await mapInSteps(
            lines,
            stageOf(progress, 0.5, 1),
            ({ row, cell, when }, index) => ({
                source: {
                    record: index + 1,
                    place: `Row ${row.number}`,
                    excerpt: row.cells
                        .filter(Boolean)
                        .slice(0, CELLS_IN_EXCERPT)
                        .join(", "),
                },
                date: when.readings,
                localTime: when.localTime,
                mood: readMood(cell("mood")),
                ...readDetails(cell),
            })
        ),
    };
}
