import {
    putProgress,
    readStandingAnswers,
} from "@/database/repositories/cbtProgress";
import { STANDING_SESSION_ID, standingIdOf } from "@/domain/cbt/standing";
import { anAttempt, workOn } from "@/test/builders/cbt";
import { testContext } from "@/test/builders/context";
import { exportJson } from "@/test/builders/importing";
import { deleteAttempt } from "./deleteAttempt";

test("standing answers stay while an imported attempt at an unknown session does", async () => {
    const context = await testContext();
    const answers = { risingTime: "07:00" };
    const known = anAttempt("insomnia", "bed-means-sleep", {});
    const unknown = anAttempt("insomnia", "from-a-later-release", {});
    const standing = anAttempt("insomnia", STANDING_SESSION_ID, answers, {
        id: standingIdOf("insomnia"),
    });
    for (const record of [known, unknown, standing])
        await putProgress(context.db, record);

    await deleteAttempt(context, known);
    expect(await readStandingAnswers(context.db, "insomnia")).toEqual(answers);
    await deleteAttempt(context, unknown);
    expect(await readStandingAnswers(context.db, "insomnia")).toEqual({});
});

describe("ticked health conditions", () => {
    let context, first, second;
    const standing = () => readStandingAnswers(context.db, "insomnia");
    beforeEach(async () => {
        context = await testContext();
        const finish = (sessionId, answers) =>
            workOn(context, { programId: "insomnia", sessionId }, answers, {
                isFinished: true,
            });
        first = await finish("how-sleep-works", {
            sleepConditions: ["bipolar"],
            morningTreat: "Tea outside",
        });
        second = await finish("bed-means-sleep", {});
    });

    it("stay until the programme's last attempt is deleted", async () => {
        await deleteAttempt(context, first);
        expect(await standing()).toEqual({ sleepConditions: ["bipolar"] });
        await deleteAttempt(context, second);
        expect(await standing()).toEqual({});
    });

    it("leave every record when they are deleted too", async () => {
        await deleteAttempt(context, second, { withSafetyAnswers: true });
        const everything = await exportJson(context);
        expect(everything).not.toContain("bipolar");
        expect(everything).toContain("Tea outside");
    });
});
