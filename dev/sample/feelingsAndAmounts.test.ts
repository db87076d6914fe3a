import { listAmounts } from "@/database/repositories/amounts";
import { healthDaily, moodEntries } from "@/database/schema/records";
import { dailyValuesOf } from "@/domain/amounts/dailyAmounts";
import { testContext } from "@/test/builders/context";
import { seedSample } from "./seedSample";

test("a sample has feelings on most check-ins, and hours slept that agree with the watch", async () => {
    const { db } = await testContext();
    await seedSample(db, "season", "2027-01-21");
    const checkIns = await db.select().from(moodEntries);
    const [sleep, coffee] = (await listAmounts(db)).map(amount =>
        dailyValuesOf(amount, checkIns)
    );
    const hoursOff = (await db.select().from(healthDaily))
        .filter(day => day.sleepMinutes !== null && sleep.has(day.localDate))
        .map(day => Math.abs(sleep.get(day.localDate) - day.sleepMinutes / 60));

    expect(
        checkIns.filter(each => each.feelings.length > 0).length
    ).toBeGreaterThan(checkIns.length / 2);
    expect(hoursOff.length).toBeGreaterThan(80);
    expect(Math.max(...hoursOff)).toBeLessThan(1.25);
    expect([...coffee.values()]).toEqual(expect.arrayContaining([0, 3]));
});
