import { NO_ANSWERS } from "@/domain/import/diary";
import { settleDiary } from "@/domain/import/settleDiary";
import { diaryOf, openFile } from "@/test/builders/importing";
import { withColumn } from "./column";

const columnsOf = async (...lines) =>
    (await openFile(lines.join("\n"))).columns;
const rolesOf = async (...lines) =>
    (await columnsOf(...lines)).map(({ role }) => role).join(" ");
const checkInsOf = async (...lines) =>
    settleDiary(await diaryOf(lines.join("\n")), NO_ANSWERS).checkIns;

/** A table with one column beside its date and mood. */
const beside = (heading, cells, separator = ",") => [
    ["date", "mood", heading].join(separator),
    ...cells.map((cell, day) =>
        [`2024-03-1${day}`, 3, `"${cell}"`].join(separator)
    ),
];

test.each([
    [
        "date mood habit amount note note leftOut",
        "Datum;Stimmung;Sport;Schlaf (h);Notiz;Dankbar für;KW",
        "14.03.2024;7;ja;7,5;Langer Tag im Büro;Sonne am Morgen;11",
        "15.03.2024;4;nein;6;Zug verpasst;Ein Anruf von Oma;11",
    ],
    [
        "date amount mood note",
        "Kuupäev,Kohv,Tuju,Mõtted",
        "14.03.2024,0,7,Pikk päev tööl ja kodus",
        "15.03.2024,2,4,Sadas kogu päeva vihma",
    ],
    [
        "date time mood tags note",
        "2024-03-14,21:00,7,swim,A long day at the desk",
        "2024-03-15,08:30,4,swim,Missed the early train",
    ],
    ["mood date", "5.0 , 2024-03-14", "3.0 , 2024-03-15"],
    [
        "date mood note",
        "日期,心情,感想",
        "2024年3月14日,4,今天和朋友一起去爬山",
        "2024年3月15日,2,昨晚没有睡好有点困",
    ],
    [
        "leftOut date leftOut mood leftOut",
        ",when,day,mood,empty",
        "0,2024-03-14,Thursday,4,",
        "1,2024-03-15,Friday,2,",
    ],
    [
        "date date date mood",
        "Tag,Monat,Jahr,Laune",
        "14,3,2024,4",
        "15,3,2024,2",
    ],
    [
        "amount date amount mood",
        "Steps,When,Sleep score,Day rating",
        "45365,2024-03-14,8,4",
        "30112,2024-03-15,6,2",
    ],
    [
        "date feelings mood",
        "date,mood,mood_score",
        "2024-03-14,Calm,8",
        "2024-03-15,Anxious,3",
    ],
    [
        "date mood leftOut",
        "date,mood,mood_label",
        "2024-03-14,4,Good",
        "2024-03-15,2,Bad",
    ],
    [
        "date note mood",
        "date,bedtime,mood",
        "2024-03-14,23:30,4",
        "2024-03-15,00:15,2",
    ],
    [
        "date mood habit habit",
        "date,mood,week,activity",
        "2024-03-14,4,1,0",
        "2024-03-15,2,,1",
    ],
    [
        "date mood",
        "Timestamp,How are you feeling today?",
        "3/14/2024 21:04:11,4",
        "3/15/2024 20:00:00,2",
    ],
    ["date mood", "time,value", "1710450000,4", "1710536400000,2"],
])("proposes %s for %s", async (roles, ...lines) => {
    expect(await rolesOf(...lines)).toBe(roles);
});

test.each([
    ["spaces", ["swim", "piano", "swim piano"]],
    ["commas", ["swim", "board games", "swim piano"]],
    ["spaces", ["#swim #piano", "#choir"]],
    ["bars", ["eat, pray | swim", "swim"]],
    ["semicolons", ["swim; piano", "swim"]],
    ["commas", ["bus/tram", "swim"]],
])("splits tags on %s in %j", async (split, cells) => {
    expect((await columnsOf(...beside("Activities", cells)))[2]).toMatchObject({
        role: "tags",
        split,
    });
});

test.each([
    [
        "Schlaf (h)",
        ";",
        ["7,5", "6"],
        { name: "Schlaf", kind: "hours" },
        [7.5, 6],
    ],
    [
        "Sleep",
        ",",
        ["6:30", "7h 15m", "45 min"],
        { kind: "hours" },
        [6.5, 7.25, 0.75],
    ],
    ["Steps", ",", ["4,200", "950"], { name: "Steps" }, [4200, 950]],
    ["Schritte", ";", ["8.500", "950"], {}, [8500, 950]],
    ["Distance", ",", ["8.500", "2.25"], {}, [8.5, 2.25]],
    ["Strecke", ";", ["8,500", "2,25"], {}, [8.5, 2.25]],
    ["Weight", ",", ["72 kg", "71.5kg"], { unit: "kg" }, [72, 71.5]],
    ["Pain (0-10)", ",", ["0", "7"], { name: "Pain", kind: "scale" }, [0, 7]],
    [
        "energy_1to5",
        ",",
        ["2", "4"],
        { name: "Energy", unit: "out of 5" },
        [2, 4],
    ],
])("reads the amount %s", async (heading, separator, cells, amount, values) => {
    const checkIns = await checkInsOf(...beside(heading, cells, separator));
    expect(checkIns.flatMap(each => each.amounts)).toMatchObject(
        values.map(value => ({ amount, value }))
    );
});

test.each([
    ["Tags", ["['work', 'gym']", "[]"], ["work", "gym"]],
    [
        "Exercise",
        ["None", "Run", "Swim"],
        ["Exercise: none", "Exercise: run", "Exercise: swim"],
    ],
])("%s over %j gives the tags %j", async (heading, cells, names) => {
    const checkIns = await checkInsOf(...beside(heading, cells));
    expect(checkIns.flatMap(({ tags }) => tags.map(tag => tag.name))).toEqual(
        names
    );
});

test("a cell that does not fit its column goes into the note", async () => {
    const sleep = await checkInsOf(
        ...beside("Sleep", ["hardly any", "7", "8"])
    );
    expect(sleep[0]).toMatchObject({ amounts: [], note: "Sleep: hardly any" });
    const run = await checkInsOf(
        ...beside("Run", ["no, too wet", "yes", "no", "yes"])
    );
    expect(run[0]).toMatchObject({ tags: [], note: "Run: no, too wet" });
});

test("moods for the morning and the evening are two check-ins, and skipping one loses no note", async () => {
    expect(
        await checkInsOf(
            "date,Mood (am),Mood (pm),note",
            "2024-03-14,2,4,Rain",
            "2024-03-15,?,5,Sun"
        )
    ).toMatchObject([
        { mood: "low", note: "Rain" },
        { mood: "good", note: null },
        { mood: "great", note: "Sun" },
    ]);
});

test("choosing another date column leaves the first out", async () => {
    const columns = await columnsOf(
        "date,mood,written",
        "2024-03-14,3,2024-04-01"
    );
    const changed = withColumn(columns, { ...columns[2], role: "date" });
    expect(changed.map(({ role }) => role)).toEqual([
        "leftOut",
        "mood",
        "date",
    ]);
});

test.each([
    "Timestamp,How productive did you feel?,How was your day?",
    "Marca temporal,¿Cuántas siestas?,¿Cómo te sientes hoy?",
])(
    "a form's question about the mood is found among others: %s",
    async header => {
        expect(await rolesOf(header, "2024-03-14,2,4", "2024-03-15,1,2")).toBe(
            "date amount mood"
        );
    }
);

test("unknown words are the mood if they are all that stands beside the date", async () => {
    const rows = ["2024-03-14,hästi", "2024-03-15,halvasti"];
    expect(await rolesOf(...rows)).toBe("date mood");
    expect(await rolesOf("date,activity", ...rows)).toBe("date tags");
});

test.each([
    ["Cosy", "good"],
    ["Burned out", "low"],
    ["very_good", "great"],
    ["really happy", "great"],
    ["More Negative", "awful"],
    ["a bit sad", "low"],
    ["very tired", "okay"],
    ["not happy", null],
    ["not very happy", null],
])("the face proposed for “%s” is %s", async (name, proposal) => {
    const { moods } = await diaryOf(`date,mood\n2024-03-14,${name}`);
    expect(moods).toMatchObject([{ proposal }]);
});

test.each([
    [7, 10],
    [33, 5],
])(
    "one %i among a dozen low numbers gives a scale up to %i",
    async (odd, best) => {
        const rows = [..."233343235334", odd].map(mood => `2024-03-14,${mood}`);
        const { scale } = await diaryOf(["date,mood", ...rows].join("\n"));
        expect(scale).toEqual({ worst: 1, best });
    }
);
