import { readHome } from "@/actions/home/readHome";
import { addDays } from "@/domain/dates/localDate";
import { safetyPlanRule } from "@/domain/home/safetyPlanRule";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { storeRecords } from "@/test/builders/records";
import { aPlanLine } from "@/test/builders/safetyPlan";

const TODAY = "2027-01-21";

test.each([
    [["awful"], ["okay"], [], true],
    [["low", "low", "low"], ["good"], [], true],
    [["low", "low"], ["good"], [], false],
    [["awful"], [], [], false],
    [["awful"], ["low", "good"], [], false],
    [["awful"], ["good"], [aPlanLine("signs", "No sleep")], false],
])(
    "after %j, with %j today and the plan %j, Home offers a plan: %j",
    async (before, today, SafetyPlanLine, isOffered) => {
        const { db } = await testContext();
        const MoodEntry = [
            ...before.map((mood, age) =>
                aCheckIn(addDays(TODAY, -1 - age), { mood })
            ),
            ...today.map(mood => aCheckIn(TODAY, { id: mood, mood })),
        ];
        await storeRecords(db, { MoodEntry, SafetyPlanLine });
        expect(safetyPlanRule.offers(await readHome(db, TODAY)) !== null).toBe(
            isOffered
        );
    }
);
