import { toLocalDate } from "@/domain/dates/localDate";
import { type ExportScope, isComplete } from "@/domain/export/scope";
import { LINE_END } from "./csvLines";

const READING_THE_TABLES = [
    "Reading the tables",
    "- They are UTF-8, with commas between cells and a point in decimals. If a",
    "  table opens as one column in Excel, open it with Data > From Text/CSV.",
    "  If your decimals take a comma, choose English as the file's locale.",
    "- localDate and localTime are what the phone's clock showed. Other times",
    "  are UTC.",
    "- Mood runs from 1 (awful) to 5 (great). Intensity runs from 1 to 5.",
    '- A list, such as the tags of a check-in, is joined with " | ".',
    "- Text such as =1+1 or 7/10 has an apostrophe put before it, so that no",
    "  spreadsheet takes it for a formula, a number or a date.",
    "- aiGenerated and insightAiGenerated mark the text that an AI wrote.",
];

const CHECKING_A_PATTERN = [
    "Checking a pattern",
    "MoodEntry.csv has one row for each check-in, and Daily.csv one for each day.",
    "There a tag is 1 on a day with it and 0 on a day without, and an amount is",
    "the day's sum or average. An empty cell is unknown, not zero. Over all dates,",
    "=CORREL(B:B, F:F) gives the r that Moonpond shows for column F.",
];

/** For whoever is handed the zip and has never seen the app. */
export function readmeOf(scope: ExportScope, now: Date): string {
    const { range, notes, types } = scope;
    return [
        `Moonpond export of ${toLocalDate(now)}`,
        isComplete(scope) ? "It holds every record." : "It holds a selection.",
        `Dates: ${range ? `${range.from} to ${range.to}` : "all"}`,
        `Notes and other writing: ${notes ? "included" : "left out"}`,
        "",
        ...READING_THE_TABLES,
        ...(types.includes("MoodEntry") ? ["", ...CHECKING_A_PATTERN] : []),
        "",
    ].join(LINE_END);
}
