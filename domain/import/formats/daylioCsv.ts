import type { LocalDate } from "@/domain/dates/localDate";
import { MOODS } from "@/domain/entities/moodEntry";
import { splitCell } from "@/domain/import/columns/column";
import {
    DATE_ORDERS,
    type DateReadings,
    type Details,
    inEveryOrder,
    joinDetails,
} from "@/domain/import/diary";
import { memoize } from "@/domain/import/memoize";
import { proposeScale } from "@/domain/import/scale";
import {
    cellFinder,
    hasHeadings,
    joinSurplus,
    placesOf,
    type Table,
    type TableRow,
} from "@/domain/import/table/table";
import { fold } from "@/domain/import/text";
import { monthIn } from "@/domain/import/values/dates";
import { htmlToText, noteFrom } from "@/domain/import/values/notes";
import { amountMeasured, readMeasure } from "@/domain/import/values/numbers";
import { readWhen } from "@/domain/import/values/when";
import { faceOfFeeling } from "@/domain/import/values/words";
import type { Format } from "./format";

const MIDDLE = ["date", "weekday", "time", "mood", "activities"];
/** The last columns, as they grew over the years. */
const ENDINGS = [
    ["note"],
    ["notetitle", "note"],
    ["scales", "notetitle", "note"],
];
const COLUMNS = ["fulldate", "year", ...MIDDLE, ...ENDINGS.flat()];

/** Daylio's own five moods in each language, best first. */
const OWN_MOODS = [
    ["rad", "good", "meh", "bad", "awful"],
    ["super", "gut", "ok", "schlecht", "lausig"],
    ["alla grande", "bene", "così così", "male", "malissimo"],
    ["wspaniale", "dobrze", "tak sobie", "źle", "okropnie"],
];
/** People give these names to moods of their own in any language. */
const IN_ANY_LANGUAGE = ["super", "ok"];

/** The header that Daylio wrote above a row like this, if it is one of Daylio's. */
function headerFor({ cells }: TableRow): string[] | null {
    const [first = "", day = "", weekday = "", time = "", mood] =
        cells.map(fold);
    // A spreadsheet drops the last columns when they are empty in every row.
    const ending = ENDINGS[Math.max(cells.length - MIDDLE.length - 2, 0)];
    const isDaylio =
        /^\d/.test(first) &&
        /\d/.test(day) &&
        day.length > 2 &&
        /^\D+$/.test(weekday) &&
        /\d:\d\d/.test(time);
    if (!ending || !isDaylio || mood === undefined) return null;
    return [/^\d{4}$/.test(first) ? "year" : "fulldate", ...MIDDLE, ...ending];
}

/** Daylio quotes every cell after the mood, but not a mood's name that has a comma. */
function withMoodsWhole(table: Table): Table {
    const [mood = 0] = placesOf(table, ["mood"]);
    function isSplit({ cells, source }: TableRow) {
        const surplus = cells.length - table.headings.length;
        if (surplus <= 0 || !source.trimEnd().endsWith('"')) return false;
        const firstQuoted = source
            .split(table.separator)
            .findIndex(cell => cell.startsWith('"'));
        return firstQuoted === mood + surplus + 1;
    }
    const rows = table.rows.map(row =>
        isSplit(row) ? joinSurplus(row, mood, table) : row
    );
    return { ...table, rows };
}

/** A day and month, given the year from the column that early exports have. */
function withYear(text: string, year: string): string {
    // A spreadsheet adds the current year to a date that had none.
    if (/\d{4}/.test(text)) return text.replace(/\b\d{4}\b/, year);
    const dayAndMonth = monthIn(text)
        ? /^\D*\d+\D*/.exec(text)
        : /^\D*\d+\D+\d+/.exec(text);
    if (!dayAndMonth) return text;
    return /[月월]/.test(text)
        ? `${year} ${text}`
        : `${dayAndMonth[0]} ${year}`;
}

const FIRST_OF_A_MONTH = /^0?1[/.-](\d\d?)[/.-](?:\d\d)?(\d\d)$/;

/**
 * Where the day comes first, a spreadsheet takes "March 14" for March 2014. All
 * that it changed is then on the first of a month, and in more than one year.
 */
function tookDaysForYears(dates: readonly string[]): boolean {
    const years = new Set(
        dates
            .filter(date => /^[\d/.-]+$/.test(date))
            .map(date => FIRST_OF_A_MONTH.exec(date)?.[2])
    );
    return years.size > 1 && !years.has(undefined);
}

/** Daylio writes each day again in words, which settles 03/04/2024. */
function settleByWords(readings: DateReadings, words: string) {
    if (new Set(Object.values(readings)).size === 1) return readings;
    const month = monthIn(fold(words));
    const day = Number(/\d+/.exec(words)?.[0]);
    const agreed = DATE_ORDERS.map(order => readings[order]).find(
        date =>
            Number(date?.slice(5, 7)) === month &&
            Number(date?.slice(8)) === day
    );
    return agreed ? inEveryOrder(agreed) : readings;
}

function whenReader(table: Table, today: LocalDate) {
    const cell = cellFinder(table);
    if (hasHeadings(table, "fulldate")) {
        return (row: TableRow) => {
            const when = readWhen(
                cell(row, "fulldate"),
                cell(row, "time"),
                today
            );
            return {
                ...when,
                date: settleByWords(when.date, cell(row, "date")),
            };
        };
    }
    const hasDaysAsYears = tookDaysForYears(
        table.rows.map(row => cell(row, "date"))
    );
    return (row: TableRow) => {
        const year = fold(cell(row, "year")).slice(0, 4);
        const written = fold(cell(row, "date"));
        const date = hasDaysAsYears
            ? written.replace(FIRST_OF_A_MONTH, `${year}-$1-$2`)
            : written;
        return readWhen(withYear(date, year), cell(row, "time"), today);
    };
}

/** Reads "Focus: 7/10 points", "Energy: High 4/5" or "Nap: 0:30". Anything else is kept as writing. */
function readScale(text: string): Partial<Details> {
    const [name = "", ...rest] = text.split(/:\s/);
    const words = rest.join(" ").split(/\s/);
    const measure = readMeasure(
        words.slice(words.findLastIndex(word => /\d/.test(word))).join(" ")
    );
    return measure
        ? {
              amounts: [
                  {
                      amount: amountMeasured(name, measure),
                      value: measure.value,
                  },
              ],
          }
        : { note: text };
}

/**
 * Any name but Daylio's own is one that someone chose. A feeling such as "sad"
 * suggests its face, but a grade such as "okay" may be for any level.
 */
function moodProposer(names: readonly string[]) {
    const used = new Set([...new Set(names)].map(fold));
    const languages = OWN_MOODS.filter(own =>
        own.some(name => used.has(name) && !IN_ANY_LANGUAGE.includes(name))
    );
    return (name: string) =>
        languages.map(own => MOODS[own.indexOf(fold(name))]).find(Boolean) ??
        faceOfFeeling(name);
}

export const daylioCsv: Format = {
    app: "Daylio",
    fromTable(written, today) {
        const headings =
            written.headings.length > 0
                ? written.headings
                : (written.rows.slice(0, 50).map(headerFor).find(Boolean) ??
                  []);
        const headed = { ...written, headings };
        const isDaylio =
            hasHeadings(headed, "fulldate", "mood") ||
            hasHeadings(headed, "year", "date", "weekday", "time", "mood");
        if (!isDaylio) return null;

        const table = withMoodsWhole(headed);
        const cell = cellFinder(table);
        const whenOf = whenReader(table, today);
        const tagsOf = (row: TableRow) =>
            splitCell(cell(row, "activities"), "bars").map(name => ({ name }));
        const scaleIn = memoize(readScale);
        const scalesOf = (row: TableRow) =>
            splitCell(cell(row, "scales"), "bars").map(scaleIn);
        return {
            table,
            listsOf: row => ({
                tags: tagsOf(row),
                amounts: scalesOf(row).flatMap(scale => scale.amounts ?? []),
            }),
            columns: placesOf(table, COLUMNS),
            proposeMood: moodProposer(table.rows.map(row => cell(row, "mood"))),
            proposeScale: moods =>
                moods.every(({ value }) => value !== null)
                    ? proposeScale(moods)
                    : null,
            read: row => [
                {
                    ...whenOf(row),
                    mood: splitCell(cell(row, "mood"), "nothing"),
                    ...joinDetails([
                        {
                            tags: tagsOf(row),
                            note: noteFrom(
                                htmlToText(cell(row, "notetitle")),
                                htmlToText(cell(row, "note"))
                            ),
                        },
                        ...scalesOf(row),
                    ]),
                },
            ],
        };
    },
};
