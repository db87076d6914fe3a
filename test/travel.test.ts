import { queueMessage } from "@/actions/coach/queueMessage";
import { saveJournalEntry } from "@/actions/journal/saveJournalEntry";
import { savePlan } from "@/actions/safetyPlan/savePlan";
import { readDay } from "@/database/repositories/dayRecords";
import { toInstant } from "@/domain/dates/localDate";
import { followTimeZone } from "@/domain/dates/timeZone";
import { timeOf } from "@/domain/history/dayRecord";
import { planOf } from "@/domain/safetyPlan/plan";
import { workOn } from "./builders/cbt";
import { coachContext, say } from "./builders/coach";
import { exportJson } from "./builders/importing";

const [DAY, NEXT_DAY] = ["2027-01-21", "2027-01-22"];

let phone;
const setClock = (date, time) =>
    phone.clock.set(toInstant(date, time).toISOString());
const timeline = async date =>
    (await readDay(phone.db, date)).rows.map(row => [timeOf(row), row.kind]);
const write = (id, movedTo?) =>
    saveJournalEntry(phone, {
        id,
        form: { type: "reflection", title: "", body: "Packing.", movedTo },
    });

beforeAll(async () => {
    followTimeZone("UTC");
    followTimeZone("Europe/London");
    phone = await coachContext();
    setClock(DAY, "00:20");
    await write("entry");
    setClock(DAY, "12:40");
    await workOn(
        phone,
        { programId: "stress", sessionId: "stress-loop" },
        { goal: "Rest" }
    );
    setClock(DAY, "18:05");
    const signs = [{ text: "No sleep", phone: "" }];
    await savePlan(phone, { ...planOf([]), signs }, planOf([]));
    setClock(DAY, "23:50");
    await say(phone, "talk", "Before midnight");
    setClock(NEXT_DAY, "00:10");
    await queueMessage(phone, "talk", "After midnight");
    await write("moved", DAY);
});

describe.each(["Pacific/Kiritimati", "Asia/Tokyo", "Pacific/Pago_Pago"])(
    "after a flight from London to %s",
    zone => {
        beforeEach(() => followTimeZone(zone));

        test("each day in History keeps its times and order", async () => {
            expect(await timeline(DAY)).toEqual([
                ["00:20", "entry"],
                ["12:40", "cbt"],
                ["18:05", "safetyPlan"],
                ["23:50", "conversation"],
                [null, "entry"],
            ]);
            expect(await timeline(NEXT_DAY)).toEqual([
                ["00:10", "conversation"],
            ]);
        });

        test("an export of one day holds its messages, and names no other day", async () => {
            const range = { from: DAY, to: DAY };
            const file = JSON.parse(await exportJson(phone, { range }));

            expect(file.Message).toMatchObject([
                { text: "Before midnight", localTime: "23:50" },
                { role: "assistant" },
            ]);
            expect(file.JournalEntry).toMatchObject([
                { writtenOn: DAY, localTime: "00:20" },
                { writtenOn: null, localTime: null },
            ]);
        });
    }
);
