import {
    putProgress,
    readStandingAnswers,
} from "@/database/repositories/cbtProgress";
import { STANDING_SESSION_ID, standingIdOf } from "@/domain/cbt/standing";
import { anAttempt } from "@/test/builders/cbt";
import { testContext } from "@/test/builders/context";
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
