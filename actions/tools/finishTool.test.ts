import {
    findToolSession,
    listToolTallies,
    setFeltAfter,
} from "@/database/repositories/toolSessions";
import { toolSessionDescriptor } from "@/domain/entities/toolSession";
import { timeOf } from "@/domain/history/dayRecord";
import { testContext } from "@/test/builders/context";
import { finishTool } from "./finishTool";

const BOX = { kind: "box", durationSec: 64, note: null };

test("a session keeps its clock time wherever its instant falls", async () => {
    const context = await testContext("2027-01-21T08:12");
    const saved = await findToolSession(
        context.db,
        await finishTool(context, BOX)
    );
    const record = { ...saved, completedAt: "2027-01-22T15:00:00.000Z" };
    expect(timeOf({ kind: "tool", record })).toBe("08:12");
});

test("only a tool's latest ten answers are counted", async () => {
    const context = await testContext();
    const answers = [
        "worse",
        "worse",
        ...Array(9).fill("better"),
        null,
        "same",
    ];
    for (const [index, felt] of answers.entries()) {
        const clock = { now: () => new Date(2027, 0, 1 + index, 12) };
        const id = await finishTool({ ...context, clock }, BOX);
        if (felt) await setFeltAfter(context.db, id, felt);
    }
    const tallies = await listToolTallies(context.db);
    expect(tallies.filter(tally => tally.answered)).toEqual([
        { kind: "box", better: 9, same: 1, worse: 0, answered: 10 },
    ]);
});

test("an import fills in a missing answer and replaces none", () => {
    const { merge } = toolSessionDescriptor;
    const said = feltAfter => ({ ...BOX, feltAfter });
    expect(merge(said(null), said("better"))).toEqual(said("better"));
    expect(merge(said("worse"), said("better"))).toEqual(said("worse"));
});
