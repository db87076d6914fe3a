import fc from "fast-check";
import { listTags } from "@/database/repositories/activityTags";
import { putCheckIn } from "@/database/repositories/moodEntries";
import { addDays } from "@/domain/dates/localDate";
import { openingLength, summarisePeriod } from "@/domain/insights/period";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { readPeriod } from "./readPeriod";

const TODAY = "2027-01-21";

test("a period is the same as if the last 180 days had all been read", () =>
    fc.assert(
        fc.asyncProperty(
            fc.subarray([179, 90, 89, 60, 59, 30, 29, 7, 6, 0], {
                minLength: 1,
                maxLength: 3,
            }),
            async ages => {
                const { db } = await testContext();
                const checkIns = ages.map(age =>
                    aCheckIn(addDays(TODAY, -age))
                );
                for (const checkIn of checkIns) await putCheckIn(db, checkIn);
                const all = { checkIns, tags: await listTags(db) };

                for (const length of [undefined, 7, 30, 90])
                    expect(await readPeriod(db, TODAY, length)).toEqual(
                        summarisePeriod(
                            all,
                            length ?? openingLength(checkIns, TODAY),
                            TODAY
                        )
                    );
            }
        ),
        { seed: 21, numRuns: 60 }
    ));
