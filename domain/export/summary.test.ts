import { EVERYTHING } from "./scope";
import { summariseScope } from "./summary";

const counts = {
    MoodEntry: 1412,
    JournalEntry: 63,
    Goal: 0,
    Experiment: 0,
    Conversation: 1,
    CbtProgress: 0,
    ToolSession: 9,
    HealthDaily: 0,
    WeeklyReport: 20,
};
const range = { from: "2027-01-01", to: "2027-01-21" };
const summary = choices =>
    summariseScope({ ...EVERYTHING, ...choices }, counts);

test.each([
    [{}, "Everything is included"],
    [{ range }, "Everything in these dates"],
    [{ notes: false }, "Everything, without notes"],
    [{ types: ["MoodEntry"], notes: false }, "Check-ins only, without notes"],
    [{ types: ["MoodEntry", "ToolSession"] }, "Your selection"],
])("%j is called %j", (choices, title) => {
    expect(summary(choices).title).toBe(title);
});

test("every chosen record is counted", () => {
    expect(summary({}).counts).toBe(
        "1,412 check-ins, 63 entries, 1 conversation and 29 other records"
    );
    expect(
        summary({ types: ["WeeklyReport", "MoodEntry", "HealthDaily"] }).counts
    ).toBe("1,412 check-ins and 20 weekly reports");
});

test.each([[[]], [["HealthDaily"]]])("%j leaves nothing to export", types => {
    expect(summary({ types })).toMatchObject({
        isEmpty: true,
        counts: "Choose other records or dates",
    });
});
