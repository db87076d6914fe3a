import {
    backupOfferAnswered,
    lastBackupDay,
} from "@/database/repositories/backupState";
import { putCheckIn } from "@/database/repositories/moodEntries";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { nodeCipher } from "@/test/fakes/nodeCipher";
import { adoptRecoveryCode } from "./adoptRecoveryCode";
import { answerBackupOffer, findBackupOffer } from "./backupOffer";
import { obtainRecoveryCode } from "./obtainRecoveryCode";

/** The days before and on which a week, and then a month, have passed. */
const DAYS = ["2027-01-27", "2027-01-28", "2027-02-20", "2027-02-21"];

test("nothing is offered before the first check-in", async () => {
    const { db } = await testContext();
    expect(await findBackupOffer(db, "2028-01-01")).toBeNull();
});

test.each([
    ["has done nothing", async () => {}, [null, "code", "code", "backup"]],
    [
        "saw a code but never confirmed it",
        ({ db }) => obtainRecoveryCode({ db, cipher: nodeCipher }),
        [null, "code", "code", "backup"],
    ],
    [
        "has a code",
        context => adoptRecoveryCode(context, "CODE"),
        [null, null, null, "backup"],
    ],
    [
        "declined the code",
        context => answerBackupOffer(context, "code"),
        [null, null, null, "backup"],
    ],
    [
        "declined a backup",
        context => answerBackupOffer(context, "backup"),
        [null, null, null, null],
    ],
    [
        "declined a backup under 1.0",
        ({ db }) => backupOfferAnswered.write(db, true),
        [null, "code", "code", "code"],
    ],
    [
        "saved a backup",
        async context => {
            await adoptRecoveryCode(context, "CODE");
            await lastBackupDay.write(context.db, "2027-01-22");
        },
        [null, null, null, null],
    ],
])("the offers to someone who %s", async (_, happen, expected) => {
    const context = await testContext();
    await putCheckIn(context.db, aCheckIn("2027-01-21"));
    await happen(context);

    const offers = DAYS.map(day => findBackupOffer(context.db, day));
    expect(await Promise.all(offers)).toEqual(expected);
});
