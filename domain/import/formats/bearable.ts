// Bearable's CSV has a row for every reading. Only a mood is a check-in. The
// day's factors, symptoms, doses and sleep are added to a check-in of that day.
import { splitCell } from "@/domain/import/columns/column";
import { type Details, joinDetails } from "@/domain/import/diary";
import { ONE_TO_TEN } from "@/domain/import/scale";
import {
    cellFinder,
    hasHeadings,
    placesOf,
    type TableRow,
} from "@/domain/import/table/table";
import { fold } from "@/domain/import/text";
import { noteFrom } from "@/domain/import/values/notes";
import { amountMeasured, readMeasure } from "@/domain/import/values/numbers";
import { readWhen } from "@/domain/import/values/when";
import { countOf } from "@/domain/text/wording";
import { type Format, moodWritten } from "./format";

const COLUMNS = [
    "date",
    "dateformatted",
    "weekday",
    "timeofday",
    "category",
    "ratingamount",
    "detail",
    "notes",
];

/** In these categories the detail describes the number, and does not name it. */
const NAMED_BY_CATEGORY = ["sleep", "sleep quality", "energy"];

/** The food diary is written as "Meals: Soup | Bread. Snacks: Tea". */
const KIND_OF_MEAL = /(?:^|\. )(?:Meals|Snacks|Drinks): /g;

/** Bearable puts a full stop after a note on sleep, even an empty one, and then the source. */
const AFTER_SLEEP_NOTE = /\.(?: \(synced from [^()]*\))?$/;

function readReading(
    category: string,
    rating: string,
    detail: string
): Partial<Details> {
    const kind = fold(category);
    if (rating === "" && !/gratitude|note|^sleep$/.test(kind))
        return {
            tags: splitCell(detail.replace(KIND_OF_MEAL, "|"), "bars").map(
                name => ({
                    name,
                    group: category,
                })
            ),
        };

    const measure = readMeasure(rating);
    if (!measure) {
        const words = `${detail} ${rating}`.trim();
        return { note: words && noteFrom(`${category}: ${words}`) };
    }
    // The brackets hold a symptom's severity in words, and otherwise a unit.
    const [, thing = detail, inBrackets = ""] =
        /^(.+) \(([^()]*)\)$/.exec(detail) ?? [];
    const isNamed = thing !== "" && !NAMED_BY_CATEGORY.includes(kind);
    const unit =
        measure.unit || (isNamed && kind !== "symptom" ? inBrackets : "");
    const amount = amountMeasured(isNamed ? thing : category, { unit });
    const perDay = kind.startsWith("med") ? "sum" : "average";
    return {
        amounts: [{ amount: { ...amount, perDay }, value: measure.value }],
    };
}

export const bearable: Format = {
    app: "Bearable",
    fromTable(table, today) {
        if (!hasHeadings(table, "date", "category", "ratingamount", "detail"))
            return null;
        const cell = cellFinder(table);
        const isSleep = (row: TableRow) =>
            /^sleep$/i.test(cell(row, "category"));
        const nights = table.rows.filter(
            row => isSleep(row) && /\d/.test(cell(row, "detail"))
        ).length;
        const isMood = (row: TableRow) => /^mood$/i.test(cell(row, "category"));
        const readingOf = (row: TableRow) =>
            isMood(row)
                ? { feelings: splitCell(cell(row, "detail"), "bars") }
                : readReading(
                      cell(row, "category"),
                      cell(row, "ratingamount"),
                      cell(row, "detail")
                  );
        return {
            listsOf: readingOf,
            columns: placesOf(table, COLUMNS),
            leftBehind:
                nights === 0
                    ? []
                    : [
                          {
                              title: `The bedtimes of ${countOf(nights, "night")}`,
                              detail: "Only how long you slept is kept.",
                          },
                      ],
            proposeScale: () => ONE_TO_TEN,
            read(row) {
                const notes = cell(row, "notes");
                const note = noteFrom(
                    isSleep(row) ? notes.replace(AFTER_SLEEP_NOTE, "") : notes
                );
                const when = readWhen(
                    cell(row, "date"),
                    cell(row, "timeofday"),
                    today
                );
                const details = joinDetails([readingOf(row), { note }]);
                return [
                    isMood(row)
                        ? {
                              mood: moodWritten(cell(row, "ratingamount")),
                              ...when,
                              ...details,
                          }
                        : { kind: "detail", ...when, ...details },
                ];
            },
        };
    },
};
