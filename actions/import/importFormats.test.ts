import { readFileSync } from "node:fs";
import { join } from "node:path";
import { testContext } from "@/test/builders/context";
import { diaryOf, importInto, recordsIn } from "@/test/builders/importing";

const fixture = path =>
    readFileSync(join(__dirname, "../../test/fixtures", path));

async function recordsFrom(file) {
    const context = await testContext();
    await importInto(context, file);
    return recordsIn(context);
}

test("our zip brings its tags, groups and amounts as our JSON does", async () => {
    const { ActivityTag, TagGroup, Amount } = await recordsFrom(
        fixture("format-2/journal.json")
    );
    expect(TagGroup.length * Amount.length).toBeGreaterThan(0);
    expect(await recordsFrom(fixture("format-2/journal.zip"))).toMatchObject({
        ActivityTag,
        TagGroup,
        Amount,
    });
});

test("our zip says that its other records stay behind", async () => {
    const { leftBehind } = await diaryOf(fixture("format-2/journal.zip"));
    expect(leftBehind.map(({ title }) => title)).toEqual([
        "Any entries, conversations and other records in the zip",
    ]);
});

test("a Daylio backup brings its groups and scales, and names its photos", async () => {
    const backup = Buffer.from(
        JSON.stringify({
            customMoods: [{ id: 1, mood_group_id: 2 }],
            tag_groups: [
                { id: 4, name: "Hobbies" },
                { id: 5, name: "Unused" },
            ],
            tags: [{ id: 9, name: "chess", id_tag_group: 4 }],
            scales: [
                {
                    id: 1,
                    name: "Stress",
                    text_scale: {
                        values: [
                            { id: 12, order: 2 },
                            { id: 11, order: 1 },
                        ],
                    },
                },
                { id: 2, name: "Nap" },
            ],
            dayEntries: [
                {
                    year: 2024,
                    month: 2,
                    day: 14,
                    mood: 1,
                    tags: [9],
                    assets: [1],
                    scaleValues: [
                        { id_scale: 1, id_text_scale_value: 12 },
                        { id_scale: 2, time_value: 30 },
                    ],
                },
            ],
        })
    ).toString("base64");

    const { ActivityTag, TagGroup, Amount, MoodEntry } =
        await recordsFrom(backup);
    expect(TagGroup).toMatchObject([{ name: "Hobbies" }]);
    expect(ActivityTag.find(tag => tag.name === "chess").groupId).toBe(
        TagGroup[0].id
    );
    expect(
        Amount.map(({ id, name, kind, unit }) => [
            name,
            unit ?? kind,
            MoodEntry[0].amounts[id],
        ]).sort()
    ).toEqual([
        ["Nap", "hours", 0.5],
        ["Stress", "out of 2", 2],
    ]);
    expect((await diaryOf(backup)).leftBehind).toMatchObject([
        { title: "The photos and recordings of 1 check-in" },
    ]);
});

test("a day's doses in Bearable are added up, and its symptoms averaged", async () => {
    const { Amount, MoodEntry } = await recordsFrom(
        [
            "date,weekday,time of day,category,rating/amount,detail,notes",
            "21st Jan 2025,Tuesday,am,Symptom,1,Headache (Mild),",
            "21st Jan 2025,Tuesday,pm,Symptom,3,Headache (Severe),Lay down",
            "21st Jan 2025,Tuesday,9:10,Meds/Supplements,200,Ibuprofen (mg),",
            "21st Jan 2025,Tuesday,19:10,Meds/Supplements,400,Ibuprofen (mg),",
            "21st Jan 2025,Tuesday,20:00,Mood,4,,",
        ].join("\n")
    );
    expect(MoodEntry).toMatchObject([{ mood: "low", note: "Lay down" }]);
    expect(
        Amount.map(({ id, name, unit }) => [
            name,
            MoodEntry[0].amounts[id],
            unit,
        ]).sort()
    ).toEqual([
        ["Headache", 2, null],
        ["Ibuprofen", 600, "mg"],
    ]);
});

test("the morning stays before the evening, though neither has a time", async () => {
    const table = "date,time,mood\n2024-03-14,Evening,5\n2024-03-14,Morning,1";
    expect((await recordsFrom(table)).MoodEntry).toMatchObject([
        { mood: "awful", localTime: null },
        { mood: "great", localTime: null },
    ]);
    expect((await diaryOf(table)).leftBehind).toMatchObject([
        { title: "2 check-ins will have no time of day" },
    ]);
});

test("Bearable's meals become tags, its bedtimes are named, and its own marks make no note", async () => {
    const { rows, leftBehind } = await diaryOf(
        [
            "date,weekday,time of day,category,rating/amount,detail,notes",
            "21st Jan 2025,Tuesday,mid,Food Diary,,Meals: Soup | Bread. Snacks: Tea,",
            "21st Jan 2025,Tuesday,,Sleep,8:00,In bed 23:00 - 07:00,. ",
            "22nd Jan 2025,Wednesday,,Sleep,,,. (synced from a watch)",
        ].join("\n")
    );
    expect(rows[0].tags.map(tag => tag.name)).toEqual(["Soup", "Bread", "Tea"]);
    expect(rows.map(row => row.note)).toEqual([null, null, null]);
    expect(leftBehind).toMatchObject([{ title: "The bedtimes of 1 night" }]);
});

test("Pixy's JSON brings people, places and periods, and names its photos", async () => {
    const { rows, leftBehind } = await diaryOf(
        JSON.stringify({
            people: [{ id: "p", name: "Sister" }],
            items: [
                {
                    date: "2025-03-04",
                    rating: "good",
                    people: [{ id: "p" }],
                    location: { latitude: 1, longitude: 2, name: "Harbour" },
                    menstruation: { flow: "light" },
                    photos: [{}],
                },
            ],
        })
    );
    expect(rows[0].tags).toEqual([
        { name: "Sister", group: "People" },
        { name: "Harbour", group: "Places" },
        { name: "Period: light" },
    ]);
    expect(leftBehind).toMatchObject([
        { title: "The photos and recordings of 1 check-in" },
    ]);
});

test("Pixy's CSV is read as its JSON is", async () => {
    const instant = new Date("2025-03-04T21:15").toISOString();
    const { rows, moods } = await diaryOf(
        [
            "id,date,date_time,created_at,rating,emotions,tags,note,sleep_quality",
            `a,2025-03-04,${instant},${instant},very_good,at_ease; happy,"Work, late; Gym",'- swam,very_bad`,
        ].join("\n")
    );
    expect(moods).toMatchObject([{ proposal: "great" }]);
    expect(rows).toMatchObject([
        {
            localTime: "21:15",
            feelings: ["at ease", "happy"],
            tags: [
                { name: "Work, late" },
                { name: "Gym" },
                { name: "Sleep quality: very bad" },
            ],
            note: "- swam",
        },
    ]);
});
