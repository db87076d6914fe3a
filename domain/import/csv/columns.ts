import { fold } from "@/domain/import/text";

/** The headings that each column goes by, the most telling first. */
const HEADINGS = {
    date: "fulldate localdate date entrydate datetime dateandtime datum fecha data timestamp createdat day time",
    time: "localtime time entrytime timeofday uhrzeit heure hora ora godzina",
    mood: "mood moodname moodlabel moodscore moodrating moodlevel moodvalue overallmood dailymood moods feeling stimmung humeur humor ánimo estadodeánimo umore nastrój",
    intensity: "intensity",
    tags: "activities tagnames tags activity tag",
    feelings: "feelings",
    amounts: "amounts",
    namedAmounts: "namedamounts",
    title: "notetitle title",
    note: "note notes comment comments journal diary",
    year: "year",
    month: "month",
    day: "day",
    weekday: "weekday",
    daylioDate: "fulldate",
    dateInWords: "date",
    ownDate: "localdate",
    id: "id",
    createdAt: "createdat",
    updatedAt: "updatedat",
};

type ColumnName = keyof typeof HEADINGS;

/** Where each column is, from 0. */
export type Columns = Partial<Record<ColumnName, number>>;

/** "Full Date", "full_date" and "Mood (1-5)" become "fulldate" and "mood". */
const keyOf = (heading: string) =>
    fold(heading).replace(/[([].*|[\s\d_\-–/.:*?#&"]/g, "");

export function findColumns(header: readonly string[]): Columns {
    const keys = header.map(keyOf);
    const columns: Columns = {};
    for (const [name, headings] of Object.entries(HEADINGS)) {
        const found = headings.split(" ").find(key => keys.includes(key));
        if (found) columns[name as ColumnName] = keys.indexOf(found);
    }
    return columns;
}

/** More than one for "Mood (morning)" beside "Mood (evening)". */
export function moodHeadings(header: readonly string[], columns: Columns) {
    const key = keyOf(cellsOf(header, columns)("mood"));
    return header.filter(heading => keyOf(heading) === key);
}

/** One row's cell in a column. Empty when the table or the row has none. */
export type Cells = (name: ColumnName) => string;

export function cellsOf(row: readonly string[], columns: Columns): Cells {
    return name => {
        const index = columns[name];
        return index === undefined ? "" : (row[index] ?? "");
    };
}

export function formatOf(columns: Columns) {
    const has = (...names: ColumnName[]) =>
        names.every(name => name in columns);
    if (has("ownDate")) return "moonpond-csv";
    return has("daylioDate") || has("year", "dateInWords", "weekday", "time")
        ? "daylio-csv"
        : "csv";
}

const DAYLIO_MIDDLE = ["date", "weekday", "time", "mood", "activities"];
const DAYLIO_ENDINGS = [
    ["note"],
    ["note_title", "note"],
    ["scales", "note_title", "note"],
];

/** The header that Daylio wrote above a row like this, if it is one of Daylio's. */
export function daylioHeaderFor(row: readonly string[]): string[] | null {
    const [first = "", , weekday = "", time = "", mood] = row.map(fold);
    // A spreadsheet drops the last columns when they are empty in every row.
    const ending =
        DAYLIO_ENDINGS[Math.max(row.length - DAYLIO_MIDDLE.length - 2, 0)];
    const isDaylio =
        /^\d/.test(first) && /^\D+$/.test(weekday) && /\d:\d\d/.test(time);
    if (!ending || !isDaylio || mood === undefined) return null;
    const date = /^\d{4}$/.test(first) ? "year" : "full_date";
    return [date, ...DAYLIO_MIDDLE, ...ending];
}
