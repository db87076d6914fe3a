import { buildExport } from "@/actions/export/buildExport";
import {
    chosenRegion,
    quietHoursStart,
} from "@/database/repositories/crisisState";
import { EVERYTHING } from "@/domain/export/scope";
import { testContext } from "@/test/builders/context";
import { recallCrisisState } from "./recallCrisisState";

const OPENED = new Date("2027-01-21T21:04:17");

async function launchedAt(time) {
    const context = await testContext(time);
    await chosenRegion.write(context.db, "AU");
    await quietHoursStart.write(context.db, OPENED.toISOString());
    return context;
}

test("the quiet hours and the chosen country outlast a restart", async () => {
    const context = await launchedAt("2027-01-22T00:04");
    expect(await recallCrisisState(context)).toEqual({
        crisisRegion: "AU",
        soughtHelpAt: OPENED,
    });
});

test.each([
    ["the quiet hours have ended", "2027-01-22T00:05"],
    ["a clock that ran ahead has been corrected", "2027-01-20T09:00"],
])("the time is erased once %s", async (_when, time) => {
    const context = await launchedAt(time);
    expect(await recallCrisisState(context)).toEqual({ crisisRegion: "AU" });
    expect(await quietHoursStart.read(context.db)).toBeNull();
});

test("an export of everything does not hold the time", async () => {
    const { bytes } = await buildExport(await launchedAt("2027-01-21T22:00"), {
        format: "json",
        scope: EVERYTHING,
    });
    expect(new TextDecoder().decode(bytes)).not.toContain(OPENED.toISOString());
});
