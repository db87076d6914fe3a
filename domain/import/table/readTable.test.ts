import { NO_ANSWERS } from "@/domain/import/diary";
import { namedMoods } from "@/domain/import/moods";
import { settleDiary } from "@/domain/import/settleDiary";
import { diaryOf } from "@/test/builders/importing";

const DAYLIO = "full_date,date,weekday,time,mood,activities,note_title,note";

const open = (...lines) => diaryOf(lines.join("\n"));

async function read(
    lines,
    { dateOrder = null, scale = null, moods = {} } = {}
) {
    return settleDiary(await open(...lines), {
        dateOrder,
        scale,
        moods: new Map(Object.entries(moods)),
    });
}

const column = async (field, lines, answers?) =>
    (await read(lines, answers)).checkIns.map(checkIn => checkIn[field]);

describe("the shape of the table", () => {
    const EXPECTED = [
        { localDate: "2024-03-14", mood: "great", note: "Soup, then; tea" },
        { localDate: "2024-03-15", mood: "low", note: null },
    ];
    const rows = (separator = ",") => [
        ["date", "mood", "note"].join(separator),
        ["2024-03-14", "5", '"Soup, then; tea"'].join(separator),
        ["2024-03-15", "2", ""].join(separator),
    ];

    test.each([
        ["semicolons", rows(";")],
        ["tabs", rows("\t")],
        ["bars", rows("|")],
        ["a space after each comma", rows(", ")],
        [
            "each line in one cell, as a semicolon Excel saves a comma table",
            [
                "date,mood,note;",
                '"2024-03-14,5,""Soup, then";" tea"""',
                "2024-03-15,2,;",
            ],
        ],
        [
            "lines that such an Excel has only padded",
            [
                "date,mood,note;",
                "2024-03-14,5,Soup, then; tea",
                "2024-03-15,2,;",
            ],
        ],
        ["old Mac line ends", [rows().join("\r")]],
        ["mixed line ends", [`${rows()[0]}\r`, ...rows().slice(1)]],
        ["Excel's sep line", ["sep=;", ...rows(";")]],
        [
            "a title with other separators",
            ['My "moods", 2024, so far', ";;", ...rows(";")],
        ],
        ["group names above the header", ["Date,Mood,", ...rows()]],
        ["empty rows", rows().flatMap(row => [row, "", " ", ",,"])],
        ["a code fence", ["```csv", ...rows(), "```"]],
        [
            "headings in words",
            ["Entry Date ,MOOD (1-5),Notes", ...rows().slice(1)],
        ],
        [
            "a note without its quotes",
            rows().map(row => row.replaceAll('"', "")),
        ],
    ])("reads %s", async (_, lines) => {
        const { checkIns, skipped } = await read(lines);
        expect(checkIns).toMatchObject(EXPECTED);
        expect(skipped).toEqual([]);
    });

    test.each([
        ["is never closed", '"Never closed'],
        ["is closed by a later row", '"Never closed\n2024-03-02,3,"Plain"'],
        ["was not doubled at the end of a cell", '"Watched "Dune""'],
        ["splits a cell", '"It was "fine", I guess",more'],
    ])(
        "refuses a quotation mark that %s, and names its row",
        async (_, note) => {
            await expect(
                open(
                    "date,mood,note",
                    '2024-02-29,3,"Two\nlines"',
                    `2024-03-01,3,${note}`,
                    "2024-03-03,3,Last"
                )
            ).rejects.toThrow("A quotation mark in row 3");
        }
    );

    test("a stray quotation mark that moves nothing stays where it was typed", async () => {
        expect(
            await column("note", [
                "date,mood,note",
                '2024-03-03,3,5 ft 6" tall',
                '2024-03-04,3,"She said "hi" to me"',
                '2024-03-05,3,"Cut sho',
            ])
        ).toEqual(['5 ft 6" tall', 'She said "hi" to me', "Cut sho"]);
    });

    test("markup in a plain table is what someone wrote", async () => {
        expect(
            await column("note", [
                "date,mood,note",
                "2024-03-01,3,use <b> and &amp;",
            ])
        ).toEqual(["use <b> and &amp;"]);
    });

    test("a Daylio file without its header loses no odd first row", async () => {
        expect(
            await column("mood", [
                "My diary",
                "2024-03-15,March 15,Friday,8:00,rad",
                "2024-03-14,March 14,Thursday,8:00,bad,,",
            ])
        ).toEqual(["great", "low"]);
    });

    test("a Daylio file without its header may have lost its empty columns too", async () => {
        const { checkIns } = await read([
            "2024-03-15,March 15,Friday,08:00:00,rad,tea",
        ]);
        expect(checkIns).toMatchObject([
            {
                localDate: "2024-03-15",
                mood: "great",
                tags: [{ name: "tea" }],
                note: null,
            },
        ]);
    });

    test("a comma in a Daylio mood's name moves no cell", async () => {
        const { checkIns } = await read(
            [
                DAYLIO,
                '2024-03-15,March 15,Friday,8:00,good, I guess,"work | tea","","Hi"',
                '2024-03-14,March 14,Thursday,8:00,good, I guess,"","",""',
                '2024-03-13,March 13,Wednesday,8:00,good,tea,,"One, two",,',
            ],
            { moods: { "good, I guess": "okay" } }
        );
        expect(checkIns).toMatchObject([
            {
                mood: "okay",
                tags: [{ name: "work" }, { name: "tea" }],
                note: "Hi",
            },
            { mood: "okay", note: null },
            { mood: "good", tags: [{ name: "tea" }], note: "One, two" },
        ]);
    });

    test("a skipped row has the number that a spreadsheet shows", async () => {
        const { skipped } = await read([
            "My moods",
            "date,mood,note",
            '2024-03-01,3,"Two\nlines"',
            "",
            "Total,12,",
        ]);
        expect(skipped).toEqual([
            {
                record: 2,
                reason: "bad-date",
                place: "Row 5",
                excerpt: "Total, 12",
            },
        ]);
    });

    test.each([
        [["date,steps", "2024-03-01,9000"], "no mood column"],
        [["when,mood", "today,3"], "no date column"],
        [["Dear diary"], "isn't a file that Moonpond can read"],
        [["date,mood", ""], "no rows"],
    ])("refuses %j", async (lines, message) => {
        await expect(open(...lines)).rejects.toThrow(message);
    });
});

describe("dates and times", () => {
    test.each([
        ["2024/3/14", null],
        ["20240314", null],
        ["14.03.2024", null],
        ["3/14/24", null],
        ["14-Mar-24", null],
        ["14th March 2024", null],
        ["Thursday, March 14, 2024", null],
        ["14 de marzo de 2024", null],
        ["14. März 2024", null],
        ["14 марта 2024 г.", null],
        ["2024年3月14日", null],
        ["45365", null],
        ["45365.885416667", "21:15"],
        ["45365,5", "12:00"],
        ["2024-03-14T23:30:00-08:00", "23:30"],
        ["2024-03-14T00:30:00.000Z", "00:30"],
        ["14.3.2024 21.15", "21:15"],
        ["3/14/2024 9:15:00 PM", "21:15"],
        ["Mar 14, 2024 at 9 pm", "21:00"],
    ])("reads %s", async (date, localTime) => {
        const { checkIns } = await read(["date,mood", `"${date}",3`]);
        expect(checkIns).toMatchObject([
            { localDate: "2024-03-14", localTime },
        ]);
    });

    test.each([
        "2023-02-29",
        "31/31/2024",
        "14 March",
        "2024",
        "0224-03-14",
        "soon",
        "",
    ])("skips the date %j", async date => {
        const { skipped } = await read(["date,mood", `${date},3`]);
        expect(skipped).toMatchObject([{ reason: "bad-date" }]);
    });

    test.each([
        ["12:05 a. m.", "00:05"],
        ["8:00:00 p.m.", "20:00"],
        ["오후 8:00", "20:00"],
        ["20.30", "20:30"],
        ["0.30", "00:30"],
        ["20h30", "20:30"],
        ["0.75", "18:00"],
        ["9:04:11 PM EST", "21:04"],
        ["9:04:11 PM GMT+1", "21:04"],
        ["1899-12-30 21:04:00", "21:04"],
        ["8:00 ÖS", null],
        ["ÖS 8:00", null],
        ["24:00", "23:59"],
        ["24:15", "00:15"],
        ["25:00", null],
        ["evening", null],
    ])("reads the time %s as %s", async (time, localTime) => {
        const diary = await open("date,time,mood", `2024-03-14,${time},3`);
        expect(diary.rows[0].localTime).toBe(localTime);
        expect(diary.leftBehind.map(({ title }) => title)).toEqual(
            localTime ? [] : ["1 check-in will have no time of day"]
        );
    });

    test("asks when day and month could be either way round", async () => {
        const lines = ["date,mood", "01/01/2024,3", "03/04/2024,3"];
        expect((await open(...lines)).dates).toMatchObject({
            proposal: null,
            example: "03/04/2024",
            choices: [
                {
                    order: "day-first",
                    range: { from: "2024-01-01", to: "2024-04-03" },
                },
                {
                    order: "month-first",
                    range: { from: "2024-01-01", to: "2024-03-04" },
                },
            ],
        });
        await expect(read(lines)).rejects.toThrow("03/04/2024");
        expect(
            await column("localDate", lines, { dateOrder: "month-first" })
        ).toEqual(["2024-01-01", "2024-03-04"]);
    });

    test.each([
        [
            "a short year could come first",
            ["24-03-14,3"],
            ["day-first", "year-first"],
        ],
        [
            "rows disagree",
            ["14/03/2024,3", "03/15/2024,3"],
            ["day-first", "month-first"],
        ],
    ])("asks when %s", async (_, rows, orders) => {
        const { dates: question } = await open("date,mood", ...rows);
        expect(question.proposal).toBeNull();
        expect(question.choices.map(choice => choice.order)).toEqual(orders);
    });

    test.each([
        [
            "two late days settle the order",
            "03/04 03/14 05/20",
            "month-first",
            true,
        ],
        [
            "one late day settles it in a run of days",
            "03/10 03/11 03/12 03/13",
            "month-first",
            true,
        ],
        ["one late day alone settles nothing", "03/04 03/14", null, false],
        [
            "one mistyped date does not outweigh a run of days",
            "03/01 03/02 13/03 03/04 03/05",
            "month-first",
            false,
        ],
        [
            "one mistyped date does not unsettle many",
            "03/13 03/14 15/03 03/16 03/17",
            "month-first",
            true,
        ],
        [
            "a run of days is a proposal",
            "01/03 02/03 03/03 05/03",
            "day-first",
            false,
        ],
    ])("%s", async (_, days, proposal, isSettled) => {
        const rows = days.split(" ").map(day => `${day}/2024,3`);
        expect((await open("date,mood", ...rows)).dates).toMatchObject({
            proposal,
            isSettled,
        });
    });

    test("a settled order can still be changed", async () => {
        const lines = [
            "date,mood",
            "03/04/2024,3",
            "03/14/2024,3",
            "03/15/2024,3",
        ];
        expect(
            await column("localDate", lines, { dateOrder: "day-first" })
        ).toEqual(["2024-04-03"]);
    });

    test("Daylio's date in words settles the order", async () => {
        expect(
            await column("localDate", [
                DAYLIO,
                "03/04/2024,4-Mar,Monday,8:00,rad,,,",
                "03.03.24,3-Mar,Sunday,8:00,rad,,,",
            ])
        ).toEqual(["2024-03-04", "2024-03-03"]);
    });

    test.each(["14-Mar", "14-Mar-27", "3/14/2027", "2027-03-14"])(
        "Daylio's year column outranks a spreadsheet's %s",
        async date => {
            const lines = [
                "year,date,weekday,time,mood",
                `2018,${date},Wednesday,8:00,rad`,
            ];
            expect(await column("localDate", lines)).toEqual(["2018-03-14"]);
        }
    );

    test.each([
        [
            "was taken for a year",
            ["01/03/14", "01/12/1931", "May 2"],
            ["2018-03-14", "2018-12-31", "2018-05-02"],
        ],
        [
            "is in January",
            ["1/15/27", "1/14/27", "1/3/27"],
            ["2018-01-15", "2018-01-14", "2018-01-03"],
        ],
    ])("reads a Daylio day that %s", async (_, dates, days) => {
        const lines = [
            "year,date,weekday,time,mood",
            ...dates.map(date => `2018,${date},,8:00,rad`),
        ];
        expect(await column("localDate", lines)).toEqual(days);
    });

    test("reads year, month and day from three columns", async () => {
        const lines = ["Year,Month,Day,Mood", "2024,3,4,5", "2024,April,3,5"];
        expect(await column("localDate", lines)).toEqual([
            "2024-03-04",
            "2024-04-03",
        ]);
    });
});

describe("moods", () => {
    const table = (heading, ...moods) => [
        `date,${heading}`,
        ...moods.map(mood => `2024-03-14,"${mood}"`),
    ];
    const asked = async lines =>
        namedMoods(await open(...lines), NO_ANSWERS).map(({ name }) => name);

    test("reads our names, Daylio's and 1 to 5", async () => {
        const lines = table(
            "mood",
            "GREAT",
            " Okay ",
            "meh",
            "4.0",
            "2,0",
            "1/5",
            "５"
        );
        expect(await column("mood", lines)).toEqual([
            "great",
            "okay",
            "okay",
            "good",
            "low",
            "awful",
            "great",
        ]);
    });

    const times = (count, ...moods) => Array(count).fill(moods).flat();

    test.each([
        ["mood", [4, 10, 7], 1, 10],
        ["mood", [0, 4], 0, 4],
        ["mood", [17, 81], 0, 100],
        ["mood", [-1, 3], -3, 3],
        ["mood", [0.25, 0.9], 0, 1],
        ["mood", ["4/10", "3/10"], 1, 10],
        ["mood", times(5, 1, 3, 4, 6, 7), 1, 7],
        ["mood", [...times(30, 3, 6, 9), 0], 0, 10],
        ["mood", [...times(5, 3, 6, 9), 77], 1, 10],
        ["Mood (1-10)", [4, 5], 1, 10],
        ["Mood (-5 to 5)", [4, 5], -5, 5],
        ["Mood out of 10", [0, 5], 0, 10],
        ["Mood (1 = best)", [2], 5, 1],
        ["Mood (5 = best)", [2], 1, 5],
    ])(
        "%s over %j is proposed as %d to %d",
        async (heading, moods, worst, best) => {
            expect((await open(...table(heading, ...moods))).scale).toEqual({
                worst,
                best,
            });
        }
    );

    test("a scale of ten has two points a mood, either way up", async () => {
        const lines = table("mood", 10, 9, 8, 7, 6, 5, 4, 3, 2, 1);
        const moods = ["great", "good", "okay", "low", "awful"].flatMap(
            mood => [mood, mood]
        );
        expect(await asked(lines)).toEqual([]);
        expect(await column("mood", lines)).toEqual(moods);
        expect(
            await column("mood", lines, { scale: { worst: 10, best: 1 } })
        ).toEqual([...moods].reverse());
    });

    test("a number off the scale is asked about by itself", async () => {
        const lines = table("mood", ...times(5, 3, 6, 9), 77);
        expect(await asked(lines)).toEqual(["77"]);
        await expect(read(lines)).rejects.toThrow("“77”");
    });

    test("every name is listed once in any letter case, unknown ones first", async () => {
        const diary = await open(
            ...table("mood", "forgot", "Bad", "Foggy", "good", "foggy")
        );
        expect(namedMoods(diary, NO_ANSWERS)).toMatchObject([
            { name: "Foggy", count: 2, proposal: null },
            { name: "good", proposal: "good" },
            { name: "Bad", proposal: "low" },
            { name: "forgot", proposal: "skip" },
        ]);
    });

    test("a known name can be changed, and any name skipped", async () => {
        const moods = { bad: "awful", good: "skip" };
        expect(
            await read(table("mood", "bad", "good", "?"), { moods })
        ).toMatchObject({
            checkIns: [{ mood: "awful" }],
            skipped: [{ reason: "mood-skipped" }, { reason: "mood-skipped" }],
        });
    });

    test("a mood that is written as feelings keeps them", async () => {
        expect(
            (await read(table("mood", "😟 Anxious", "Excited, tired"))).checkIns
        ).toMatchObject([
            { mood: "low", feelings: ["Anxious"] },
            { mood: "good", feelings: ["Excited", "tired"] },
        ]);
    });

    test.each(["n/a", "#DIV/0!", "-"])("%s is no mood", async mood => {
        expect((await read(table("mood", mood))).skipped).toMatchObject([
            { reason: "no-mood" },
        ]);
    });
});

describe("tags", () => {
    test("a typed list may use commas", async () => {
        const [tags] = await column("tags", [
            "date,mood,tags",
            '2024-03-14,3,"work,tea;rain"',
        ]);
        expect(tags.map(tag => tag.name)).toEqual(["work", "tea", "rain"]);
    });

    test("any kind of space may stand beside the bars of our own list", async () => {
        const [tags] = await column("tags", [
            "localDate,mood,tagNames",
            "2024-03-14,good,tea\u00a0|\u00a0this \\| that",
        ]);
        expect(tags.map(tag => tag.name)).toEqual(["tea", "this | that"]);
    });

    test("a comma in one of Daylio's tags stays", async () => {
        const [tags] = await column("tags", [
            DAYLIO,
            '2024-03-14,,,,rad,"eat, pray",,',
        ]);
        expect(tags.map(tag => tag.name)).toEqual(["eat, pray"]);
    });
});

test("an intensity is read only from a column that runs from 1 to 5", async () => {
    const table = (...values) => [
        "date,mood,intensity",
        ...values.map(value => `2024-03-14,3,${value}`),
    ];
    expect(await column("intensity", table(4, ""))).toEqual([4, null]);
    expect(await column("intensity", table(4, 9))).toEqual([null, null]);
});
