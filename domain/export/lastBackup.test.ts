import { describeLastBackup } from "./lastBackup";

test.each([
    [null, "No backup yet"],
    ["2027-01-22", "Last made today"],
    ["2027-01-20", "Last made yesterday"],
    ["2026-11-22", "Last made 60 days ago"],
    ["2026-11-21", "Last made on 21 Nov 2026"],
])("on 21 January, a backup of %s reads %j", (day, words) => {
    expect(describeLastBackup(day, "2027-01-21")).toBe(words);
});
