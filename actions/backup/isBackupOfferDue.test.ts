import {
    backupOfferAnswered,
    lastBackupDay,
} from "@/database/repositories/backupState";
import { putCheckIn } from "@/database/repositories/moodEntries";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { adoptRecoveryCode } from "./adoptRecoveryCode";
import { isBackupOfferDue } from "./isBackupOfferDue";

test("the offer comes a month after the first check-in, also to someone who stopped at the code", async () => {
    const { db } = await testContext();
    expect(await isBackupOfferDue(db, "2028-01-01")).toBe(false);

    await putCheckIn(db, aCheckIn("2027-01-21"));
    await adoptRecoveryCode({ db }, "CODE");
    expect(await isBackupOfferDue(db, "2027-02-20")).toBe(false);
    expect(await isBackupOfferDue(db, "2027-02-21")).toBe(true);
});

test.each([
    ["it was answered", db => backupOfferAnswered.write(db, true)],
    ["a backup was saved", db => lastBackupDay.write(db, "2027-01-22")],
])("it never comes again once %s", async (_, happen) => {
    const { db } = await testContext();
    await putCheckIn(db, aCheckIn("2027-01-21"));
    await happen(db);

    expect(await isBackupOfferDue(db, "2028-01-01")).toBe(false);
});
