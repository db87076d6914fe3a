import { putCheckIn } from "@/database/repositories/moodEntries";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { findNewReport, markReportSeen } from "./newReport";
import { refreshWeeklyReports } from "./refreshWeeklyReports";

test("a report seen with the clock set ahead does not silence an earlier week", async () => {
    const context = await testContext("2027-03-01T09:00");
    for (const date of ["2027-01-12", "2027-02-23"])
        await putCheckIn(context.db, aCheckIn(date));
    await refreshWeeklyReports(context);
    await markReportSeen(context, "2027-02-22");
    expect(await findNewReport(context.db, "2027-03-01")).toBeNull();

    context.clock.set("2027-01-18T09:00");
    await refreshWeeklyReports(context);
    expect(await findNewReport(context.db, "2027-01-18")).toBe("2027-01-11");
});

test.each([
    ["2019-05-14", null],
    ["2027-01-03", null],
    ["2027-01-04", "2027-01-04"],
])("on 24 January, a last check-in on %s announces %s", async (date, week) => {
    const context = await testContext("2027-01-24T09:00");
    await putCheckIn(context.db, aCheckIn(date));
    await refreshWeeklyReports(context);
    expect(await findNewReport(context.db, "2027-01-24")).toBe(week);
});
