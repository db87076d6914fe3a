import fc from "fast-check";
import { migrate, MIGRATIONS } from "@/database/migrations/migrate";
import { openDatabase } from "@/database/openDatabase";
import { checkInRuns } from "@/database/schema/internal";
import { moodEntries } from "@/database/schema/records";
import { addDays, eachDay } from "@/domain/dates/localDate";
import { streakFromRuns, streakOn } from "@/domain/streak/streak";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { fakeClock } from "@/test/fakes/fakeClock";
import { nodeDatabaseFile } from "@/test/fakes/nodeDatabaseFile";
import { listStreakRuns } from "./checkInRuns";
import { deleteCheckIn, putCheckIn } from "./moodEntries";

const anyDay = fc.nat(9).map(day => addDays("2024-02-24", day));

test("the runs follow every check-in that is added, moved or deleted", async () => {
    const { db } = await testContext();
    const changes = fc.array(
        fc.tuple(fc.nat(11).map(String), fc.option(anyDay, { freq: 4 })),
        { maxLength: 30, size: "max" }
    );
    await fc.assert(
        fc.asyncProperty(changes, anyDay, async (steps, today) => {
            await db.delete(moodEntries);
            for (const [id, day] of steps)
                await (day
                    ? putCheckIn(db, aCheckIn(day, { id }))
                    : deleteCheckIn(db, id));

            const dates = [...new Set(new Map(steps).values())]
                .filter(Boolean)
                .sort();
            const runs = await db
                .select()
                .from(checkInRuns)
                .orderBy(checkInRuns.firstDay);
            expect(
                runs.flatMap(run =>
                    eachDay({ from: run.firstDay, to: run.lastDay })
                )
            ).toEqual(dates);
            expect(
                runs.filter(run => dates.includes(addDays(run.lastDay, 1)))
            ).toEqual([]);
            expect(
                streakFromRuns(await listStreakRuns(db, today), today)
            ).toEqual(streakOn(dates, today));
        }),
        { seed: 7, numRuns: 80 }
    );
});

test("an update finds the runs in the check-ins that are already there", async () => {
    const connection = await nodeDatabaseFile().open();
    await migrate(connection, MIGRATIONS.slice(0, 2));
    for (const [id, day] of ["01", "02", "02", "04", "06", "07"].entries())
        await connection.query(
            `INSERT INTO mood_entries (id, created_at, local_date, mood, mood_score, tag_ids, updated_at)
            VALUES (?, '', ?, 'good', 4, '[]', '')`,
            [String(id), `2027-01-${day}`]
        );
    const db = await openDatabase(
        { open: async () => connection },
        fakeClock("2027-01-21T21:04")
    );

    expect(await db.select().from(checkInRuns)).toEqual([
        { firstDay: "2027-01-01", lastDay: "2027-01-02" },
        { firstDay: "2027-01-04", lastDay: "2027-01-04" },
        { firstDay: "2027-01-06", lastDay: "2027-01-07" },
    ]);
});
