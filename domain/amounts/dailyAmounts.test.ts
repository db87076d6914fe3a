import { dailyValuesOf } from "./dailyAmounts";

const checkIns = [
    { localDate: "2027-01-01", amounts: { water: 0.1 } },
    { localDate: "2027-01-01", amounts: {} },
    { localDate: "2027-01-01", amounts: { water: 0.2, pain: 4 } },
    { localDate: "2027-01-02", amounts: { pain: 2 } },
    { localDate: "2027-01-03", amounts: { water: 0 } },
];

test.each([
    ["sum", 0.3],
    ["average", 0.15],
])("a day's %s counts a 0, and never a blank", (perDay, firstDay) => {
    expect([...dailyValuesOf({ id: "water", perDay }, checkIns)]).toEqual([
        ["2027-01-01", firstDay],
        ["2027-01-03", 0],
    ]);
});
