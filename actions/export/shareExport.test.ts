import { EVERYTHING } from "@/domain/export/scope";
import { testContext } from "@/test/builders/context";
import { makeLapsed, makePro } from "@/test/builders/pro";
import { fakeFiles } from "@/test/fakes/fakeFiles";
import { shareExport } from "./shareExport";

const request = { format: "csv", scope: EVERYTHING };
const newContext = async () => ({
    ...(await testContext()),
    files: fakeFiles(),
});

test.each([
    ["Pro", makePro],
    ["the thirtieth day after a lapse", context => makeLapsed(context, 30)],
])("%s can export", async (_, subscribe) => {
    const context = await newContext();
    await subscribe(context);
    await shareExport(context, request);

    expect(context.files.shared).toMatchObject([
        { name: "moonpond-export-2027-01-21.zip", type: "zip" },
    ]);
});

test.each([
    ["a free user", async () => {}],
    ["the day after that", context => makeLapsed(context, 31)],
])("%s cannot", async (_, subscribe) => {
    const context = await newContext();
    await subscribe(context);

    await expect(shareExport(context, request)).rejects.toThrow("part of Pro");
    expect(context.files.shared).toEqual([]);
});
