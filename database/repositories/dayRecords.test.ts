import { insertMany } from "@/database/insertMany";
import * as tables from "@/database/schema/records";
import { sessionOf } from "@/domain/cbt/content/catalogue";
import { STANDING_SESSION_ID } from "@/domain/cbt/standing";
import { toInstant } from "@/domain/dates/localDate";
import { timeOf } from "@/domain/history/dayRecord";
import { describeAttempt, describeMessages } from "@/domain/history/dayWording";
import { anAmount } from "@/test/builders/amount";
import { anAttempt } from "@/test/builders/cbt";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { aConversation, numberedLines } from "@/test/builders/conversation";
import { aFullDay } from "@/test/builders/fullDay";
import { anEntry } from "@/test/builders/journalEntry";
import { readDay } from "./dayRecords";

const DAY = "2027-01-13";
const at = (date, time) => toInstant(date, time).toISOString();

async function databaseWith(rowsByTable) {
    const { db } = await testContext();
    for (const [name, rows] of Object.entries(rowsByTable))
        await insertMany(db, { ...tables }[name], rows);
    return db;
}

const timeline = ({ rows }) => rows.map(row => [timeOf(row), row.kind]);

it("holds every kind of record in time order, with the day's values", async () => {
    const db = await databaseWith(aFullDay(DAY));
    const day = await readDay(db, DAY);
    expect(day.values).toEqual(["6½ hours slept", "3 coffees", "4,210 steps"]);
    expect(timeline(day)).toEqual([
        ["07:00", "night"],
        ["08:10", "checkIn"],
        ["08:12", "tool"],
        ["12:40", "cbt"],
        ["18:05", "conversation"],
        ["21:30", "entry"],
        ["22:00", "checkIn"],
    ]);
    expect(describeAttempt(day.rows[3].record)).toEqual({
        title: "“I'll freeze when they ask”",
        detail: "Dread went from 80 to 45",
    });
    for (const date of ["2027-01-12", "2027-01-14"])
        expect(await readDay(db, date)).toEqual({ date, values: [], rows: [] });
});

it("shows 0 as a value, and a blank as nothing", async () => {
    const db = await databaseWith({
        amounts: [anAmount("Coffee"), anAmount("Tea")],
        moodEntries: [aCheckIn(DAY, { amounts: { Coffee: 0 } })],
        healthDaily: [
            { localDate: DAY, steps: 0, sleepMinutes: null, restingHr: 61 },
        ],
    });
    expect((await readDay(db, DAY)).values).toEqual([
        "0 coffees",
        "0 steps",
        "61 bpm at rest",
    ]);
});

it("opens with a check-in that has no time, and closes with an entry written later", async () => {
    const db = await databaseWith({
        journalEntries: [
            anEntry(DAY, { createdAt: at("2027-01-15", "06:00") }),
        ],
        moodEntries: [aCheckIn(DAY), aCheckIn(DAY, { localTime: null })],
    });
    expect(timeline(await readDay(db, DAY))).toEqual([
        [null, "checkIn"],
        ["12:00", "checkIn"],
        [null, "entry"],
    ]);
});

it("leaves out CBT records that have no page, and marks an unfinished one", async () => {
    const db = await databaseWith({
        cbtProgress: [
            anAttempt("insomnia", STANDING_SESSION_ID, {}, { localDate: DAY }),
            anAttempt("stress", "from-a-later-release", {}, { localDate: DAY }),
            anAttempt(
                "stress",
                "weigh-a-thought",
                {},
                { localDate: DAY, status: "in_progress", completedAt: null }
            ),
        ],
    });
    const { rows } = await readDay(db, DAY);
    expect(rows.map(row => describeAttempt(row.record).detail)).toEqual([
        "Stress programme · not finished",
    ]);
});

it("does not headline a thought that was never weighed", () => {
    const attempt = anAttempt(
        "stress",
        "weigh-a-thought",
        { thought: "I want to die", emotionBefore: 90 },
        { status: "completed" }
    );
    expect(describeAttempt(attempt)).toEqual({
        title: sessionOf(attempt).title,
        detail: "Stress programme",
    });
});

describe("a conversation", () => {
    async function daysOf(localDate, times) {
        const talk = aConversation(numberedLines(times.length));
        const db = await databaseWith({
            conversations: [
                { ...talk.conversations[0], localDate, createdAt: times[0] },
            ],
            messages: talk.messages.map((row, index) => ({
                ...row,
                createdAt: times[index],
            })),
        });
        const days = [DAY, "2027-01-14", "2027-01-15", "2027-01-16"].map(
            async date =>
                (await readDay(db, date)).rows.map(row => [
                    timeOf(row),
                    describeMessages(row.record),
                ])
        );
        return Promise.all(days);
    }

    it("is on each day that has a message of it", async () => {
        const times = [
            at(DAY, "23:10"),
            at(DAY, "23:59"),
            at("2027-01-14", "00:00"),
            at("2027-01-16", "09:00"),
            at("2027-01-16", "09:01"),
        ];
        expect(await daysOf(DAY, times)).toEqual([
            [["23:10", "2 messages"]],
            [["00:00", "1 more message"]],
            [],
            [["09:00", "2 more messages"]],
        ]);
    });

    it("stays on its day after a flight east", async () => {
        const times = [at("2027-01-14", "05:00"), at("2027-01-14", "05:20")];
        expect(await daysOf(DAY, times)).toEqual([
            [[null, "2 messages"]],
            [],
            [],
            [],
        ]);
    });
});
