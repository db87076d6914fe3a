import { EXPERIMENT_IDEAS } from "@/data/experimentIdeas";
import { addDays } from "@/domain/dates/localDate";
import { obstacleTo } from "./offer";

const today = "2027-01-21";

/** `averages` end today. */
const factsWith = (averages, tagDays = {}) => ({
    today,
    experiments: [],
    recentDays: averages.flatMap((average, at) =>
        average
            ? {
                  localDate: addDays(today, at + 1 - averages.length),
                  average,
                  count: 1,
              }
            : []
    ),
    tagDays: new Map(Object.entries(tagDays)),
});

test.each([
    [[5, 2, 2, 3], "Not just now"],
    [[4, 2, null, null], "Not just now"],
    [[1, 2, 3, 3], undefined],
    [[1, null, null, null], undefined],
])("after days of %j the obstacle is %s", (averages, title) => {
    expect(obstacleTo(factsWith(averages))?.title).toBe(title);
});

test.each([
    "Meds",
    "Sertraline",
    "red WINE",
    "Fasting",
    "skipped meals",
    "All-nighter",
    "self-harm",
])("%s is never tested", name => {
    expect(obstacleTo(factsWith([]), { name })?.title).toBe("Not one to test");
});

test.each([
    "Meditation",
    "Breakfast",
    "Singing",
    "Drink water",
    ...EXPERIMENT_IDEAS.map(idea => idea.name),
])("%s can be tested", name => {
    expect(obstacleTo(factsWith([]), { name })).toBeNull();
});

test("a tag that is on most recent days is not something to add", () => {
    const facts = factsWith(Array(12).fill(4), { often: 7, half: 6 });
    expect(obstacleTo(facts, { id: "often", name: "Run" })).not.toBeNull();
    expect(obstacleTo(facts, { id: "half", name: "Swim" })).toBeNull();
});
