import { readPastAttempt } from "@/actions/cbt/readPastAttempt";
import { testContext } from "@/test/builders/context";
import { exportJson, importInto, recordsIn } from "@/test/builders/importing";
import { seedSample } from "./seedSample";

test("the sample's sessions, sleep diary, entries and tools move to another phone", async () => {
    const [oldPhone, newPhone] = [await testContext(), await testContext()];
    await seedSample(oldPhone.db, "season", "2027-01-21");
    await importInto(newPhone, await exportJson(oldPhone));

    const [sent, received] = [
        await recordsIn(oldPhone),
        await recordsIn(newPhone),
    ];
    for (const name of [
        "CbtProgress",
        "SleepNight",
        "JournalEntry",
        "ToolSession",
    ]) {
        expect(sent[name]).not.toEqual([]);
        expect(received[name]).toEqual(sent[name]);
    }
    expect(received.CbtProgress.map(record => record.sessionId)).toEqual(
        expect.arrayContaining(["standing-answers"])
    );
    const key = { programId: "stress", sessionId: "weigh-a-thought" };
    expect(
        await readPastAttempt(newPhone.db, { ...key, age: 1 }, "2027-01-21")
    ).toMatchObject({
        count: 2,
        attempt: { attempt: 1, answers: { thought: expect.any(String) } },
    });
});
