import fc from "fast-check";
import { addDays, weekOf } from "@/domain/dates/localDate";
import { goalSchema } from "@/domain/entities/goal";
import { aGoal } from "@/test/builders/goal";
import { aTag } from "@/test/builders/tag";
import { statusOf, targetOf, withTarget } from "./goalTargets";
import { weeksOfGoal } from "./goalWeeks";
import { describeWeek } from "./goalWording";

const MONDAY = "2027-01-11";
const day = offset => addDays(MONDAY, offset);
const LATER = day(30);

/** From Monday: x has the tag, - has a check-in without it, f was filled in later without it, and ? has none. */
const diary = days =>
    Object.fromEntries(
        [...days].flatMap((mark, index) => {
            const tagIds = mark === "x" ? ["walk"] : [];
            const writtenAt = `${mark === "f" ? LATER : day(index)}T12:00`;
            return mark === "?" ? [] : [[day(index), { tagIds, writtenAt }]];
        })
    );

function weekWith(days, fields = {}, today = LATER, tag = aTag("walk")) {
    const goal = aGoal("walk", fields.since ?? "2027-01-04", fields);
    return weeksOfGoal({ goal, tag }, diary(days), weekOf(MONDAY), today)[0];
}

const atMost = days => ({
    direction: "at-most",
    targets: { "2027-01-04": days },
});

test.each([
    ["x?x?x??", "kept"],
    ["x-x----", "missed"],
    ["x-x---?", "unknown"],
    ["x-----?", "missed"],
    ["???????", "unknown"],
])("at least 3 with %s is %s", (days, outcome) => {
    expect(weekWith(days).outcome).toBe(outcome);
});

test.each([
    [2, "x-x----", "kept"],
    [2, "x?-----", "kept"],
    [2, "x?x----", "unknown"],
    [2, "???????", "unknown"],
    [2, "xxx????", "missed"],
    [0, "-------", "kept"],
    [0, "------?", "unknown"],
])("at most %i with %s is %s", (limit, days, outcome) => {
    expect(weekWith(days, atMost(limit)).outcome).toBe(outcome);
});

test("a week that is kept stays kept, however its unknown days are filled in", () => {
    const marks = (...from) =>
        fc.array(fc.constantFrom(...from), { minLength: 7, maxLength: 7 });
    fc.assert(
        fc.property(
            marks("x", "-", "?"),
            marks("x", "-"),
            fc.constantFrom("at-least", "at-most"),
            fc.integer({ min: 1, max: 6 }),
            (known, truth, direction, target) => {
                const goal = { direction, targets: { "2027-01-04": target } };
                const filled = known.map((mark, at) =>
                    mark === "?" ? truth[at] : mark
                );
                const { outcome } = weekWith(known, goal);
                if (outcome !== "unknown")
                    expect(weekWith(filled, goal).outcome).toBe(outcome);
            }
        ),
        { seed: 1, numRuns: 400 }
    );
});

test("an at most goal waits for today to end, and the week is never missed early", () => {
    expect(weekWith("-----", atMost(2), day(4)).outcome).toBe("open");
    expect(weekWith("-----", atMost(2), day(5)).outcome).toBe("kept");
    expect(weekWith("xxx", atMost(2), day(3)).outcome).toBe("open");
});

test("days before the tag existed are unknown, unless they were filled in since", () => {
    const tag = aTag("walk", { since: day(4) });
    expect(weekWith("-------", atMost(2), LATER, tag)).toMatchObject({
        outcome: "unknown",
        daysUnknown: 4,
    });
    expect(weekWith("ff-----", atMost(2), LATER, tag).outcome).toBe("kept");
});

test("a week that the goal covers in part can be kept, and is never missed", () => {
    expect(weekWith("x-x-x--", { since: day(3) }).outcome).toBe("kept");
    expect(weekWith("----x--", { since: day(3) }).outcome).toBe("partial");
    expect(weekWith("x--xxxx", { endedOn: day(2) })).toMatchObject({
        outcome: "partial",
        daysWith: 1,
    });
    const pausedOn = offset => ({
        targets: { "2027-01-04": 3, [day(offset)]: null },
    });
    expect(weekWith("x------", pausedOn(2)).outcome).toBe("paused");
    expect(weekWith("xxx----", pausedOn(4)).outcome).toBe("kept");
    expect(weekWith("xxx----", pausedOn(-1)).outcome).toBe("paused");
});

test("a check-in that is dated tomorrow counts once that day arrives", () => {
    expect(weekWith("xxx", {}, day(1)).daysWith).toBe(2);
    expect(weekWith("xxx", {}, day(2)).outcome).toBe("kept");
});

test("a missed week is given its number and no verdict", () => {
    const goal = aGoal("walk", "2027-01-04");
    expect(describeWeek(goal, weekWith("x------"))).toBe("1 of 3 days");
    expect(describeWeek(goal, weekWith("x----??"))).toBe(
        "1 of 3 days · 2 unknown"
    );
});

test("any changes, on any days, leave a valid goal that does what was last asked", () => {
    const change = fc.tuple(
        fc.option(fc.integer({ min: 1, max: 7 }), { freq: 2 }),
        fc.integer({ min: -1, max: 3 }).map(day)
    );
    fc.assert(
        fc.property(fc.array(change), changes => {
            let goal = aGoal("walk", MONDAY);
            let wanted = 3;
            for (const [days, today] of changes) {
                goal = withTarget(goal, days, today);
                wanted = days ?? wanted;
                goalSchema.parse(goal);
                expect(statusOf(goal)).toBe(days ? "running" : "paused");
                expect(targetOf(goal)).toBe(wanted);
            }
        }),
        { seed: 2, numRuns: 300 }
    );
});
