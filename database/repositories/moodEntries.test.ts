import { saveCheckIn } from "@/actions/checkIn/saveCheckIn";
import { openDatabase } from "@/database/openDatabase";
import { aCheckIn } from "@/test/builders/checkIn";
import { fakeClock } from "@/test/fakes/fakeClock";
import { nodeDatabaseFile } from "@/test/fakes/nodeDatabaseFile";
import { listCheckIns, listDayMoods, putCheckIn } from "./moodEntries";

const JANUARY = { from: "2027-01-01", to: "2027-01-31" };
const clock = fakeClock("2027-01-21T21:04");

async function openInstall() {
    const connection = await nodeDatabaseFile().open();
    const db = await openDatabase({ open: async () => connection }, clock);
    return { db, connection };
}

/** How SQLite reaches the check-ins for this read. */
async function planOf(read) {
    const { db, connection } = await openInstall();
    const query = jest.spyOn(connection, "query");
    await read(db, JANUARY);
    const [[sql, params]] = query.mock.calls;
    const steps = await connection.query(`EXPLAIN QUERY PLAN ${sql}`, params);
    return steps.map(step => step.at(-1)).filter(step => /mood_/.test(step));
}

describe("with years of check-ins", () => {
    it.each([listCheckIns, listDayMoods])(
        "%p reads only its days",
        async read => {
            expect(await planOf(read)).toEqual([
                expect.stringMatching(
                    /^SEARCH .*\(local_date>\? AND local_date<\?\)/
                ),
            ]);
        }
    );

    it("saving rewrites no older one", async () => {
        const { db, connection } = await openInstall();
        await putCheckIn(db, aCheckIn("2017-01-21"));
        // Triggers note the week of every check-in that is written.
        await connection.exec("DELETE FROM stale_weeks");
        await saveCheckIn({ db, clock }, aCheckIn("2027-01-21"));
        expect(await connection.query("SELECT * FROM stale_weeks")).toEqual([
            ["2027-01-18"],
        ]);
    });
});
