import dayjs from "dayjs";
import fc from "fast-check";
import { addDays, clockTimeOf } from "@/domain/dates/localDate";
import { MOODS, scoreOf } from "@/domain/entities/moodEntry";
import { NO_ANSWERS } from "@/domain/import/diary";
import { settleDiary } from "@/domain/import/settleDiary";
import { diaryOf } from "@/test/builders/importing";

const DATE_SPELLINGS = {
    "YYYY-MM-DD": "year-first",
    "YYYY/M/D": "year-first",
    "YY-MM-DD": "year-first",
    "DD/MM/YYYY": "day-first",
    "D.M.YY": "day-first",
    "D MMM YYYY": "day-first",
    "M/D/YYYY": "month-first",
    "MM-DD-YY": "month-first",
    "dddd, MMMM D, YYYY": "month-first",
};

const checkIn = fc.record({
    localDate: fc.nat(4000).map(days => addDays("2016-01-01", days)),
    localTime: fc
        .tuple(fc.nat(23), fc.nat(59))
        .map(time => clockTimeOf(...time)),
    mood: fc.constantFrom(...MOODS),
    note: fc
        .string({ unit: fc.constantFrom(..."a,;|\t\"' \n=<3é静🐸") })
        .map(note => note.trim() || null),
});

const form = fc.record({
    separator: fc.constantFrom(",", ", ", ";", "\t", "|"),
    lineEnd: fc.constantFrom("\n", "\r\n", "\r", "\n\n"),
    title: fc.constantFrom([], ["My moods, 2024; so far", ""]),
    columns: fc.shuffledSubarray(["date", "time", "mood", "note"], {
        minLength: 4,
    }),
    dates: fc.constantFrom(...Object.keys(DATE_SPELLINGS)),
    times: fc.constantFrom("HH:mm", "H:mm:ss", "h:mm A", "hh:mm:ss a"),
    shouts: fc.boolean(),
    usesScores: fc.boolean(),
    quotesAll: fc.boolean(),
});

function write(checkIns, style) {
    const cased = text => (style.shouts ? text.toUpperCase() : text);
    const quoted = cell =>
        style.quotesAll || /[,;|\t\n"]/.test(cell)
            ? `"${cell.replaceAll('"', '""')}"`
            : cell;
    const rows = checkIns
        .map(({ localDate, localTime, mood, note }) => ({
            date: cased(dayjs(localDate).format(style.dates)),
            time: dayjs(`2024-01-15T${localTime}`).format(style.times),
            mood: style.usesScores ? String(scoreOf(mood)) : cased(mood),
            note: note ?? "",
        }))
        .map(row => style.columns.map(name => row[name]));
    const lines = [style.columns.map(cased), ...rows].map(cells =>
        cells.map(quoted).join(style.separator)
    );
    return [...style.title, ...lines].join(style.lineEnd);
}

test("a table gives the same check-ins however it was saved", () =>
    fc.assert(
        fc.asyncProperty(
            fc.array(checkIn, { minLength: 1 }),
            form,
            async (checkIns, style) => {
                const diary = await diaryOf(write(checkIns, style));
                const answers = {
                    ...NO_ANSWERS,
                    dateOrder: DATE_SPELLINGS[style.dates],
                };
                expect(settleDiary(diary, answers)).toMatchObject({
                    checkIns,
                    skipped: [],
                });
            }
        ),
        { seed: 4, numRuns: 500 }
    ));
