import { anAttempt } from "@/test/builders/cbt";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { exportJson, importInto } from "@/test/builders/importing";

async function importWith(lists, rewrite = text => text) {
    const context = await testContext();
    const file = { ...JSON.parse(await exportJson(context)), ...lists };
    return (await importInto(context, rewrite(JSON.stringify(file)))).summary;
}

test.each([
    { localDate: "2024-02-30" },
    { localDate: "0000-01-01" },
    { localDate: "9999-12-31" },
    { createdAt: "9999-12-31T23:59:59.000Z" },
])("a record with %j is skipped, and the rest come in", async fields => {
    const summary = await importWith({
        MoodEntry: [
            { ...aCheckIn("2024-03-14"), ...fields },
            aCheckIn("2024-03-15"),
        ],
    });
    expect(summary.added.MoodEntry).toBe(1);
    expect(summary.skipped).toMatchObject([{ record: 1, reason: "bad-date" }]);
});

test.each([1, 2, 3])(
    "record %i of three is skipped for its nesting",
    async record => {
        const CbtProgress = [1, 2, 3].map(place =>
            anAttempt(
                "stress",
                "weigh-a-thought",
                { thought: place === record ? "NESTED" : "[[[" },
                { id: `attempt-${place}` }
            )
        );
        const summary = await importWith({ CbtProgress }, text =>
            text.replace('"NESTED"', "[".repeat(50_000) + "]".repeat(50_000))
        );
        expect(summary.added.CbtProgress).toBe(2);
        expect(summary.skipped).toMatchObject([{ record, reason: "damaged" }]);
    }
);
