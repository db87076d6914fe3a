// iMoodJournal's CSV has seven columns of its own, and then one for each tag,
// which are proposed as habits like those of any table.
import { ONE_TO_TEN } from "@/domain/import/scale";
import { cellFinder, hasHeadings, placesOf } from "@/domain/import/table/table";
import { noteFrom } from "@/domain/import/values/notes";
import { joinHourAndMinute } from "@/domain/import/values/times";
import { readWhen } from "@/domain/import/values/when";
import { type Format, moodWritten } from "./format";

const COLUMNS = [
    "date",
    "dayofweek",
    "hour",
    "minute",
    "level",
    "leveltext",
    "comment",
];

export const iMoodJournal: Format = {
    app: "iMoodJournal",
    fromTable(table, today) {
        if (!hasHeadings(table, "date", "hour", "minute", "level", "leveltext"))
            return null;
        const cell = cellFinder(table);
        return {
            columns: placesOf(table, COLUMNS),
            proposeScale: () => ONE_TO_TEN,
            read: row => [
                {
                    ...readWhen(
                        cell(row, "date"),
                        joinHourAndMinute(
                            cell(row, "hour"),
                            cell(row, "minute")
                        ),
                        today
                    ),
                    mood: moodWritten(cell(row, "level")),
                    note: noteFrom(cell(row, "comment")),
                },
            ],
        };
    },
};
