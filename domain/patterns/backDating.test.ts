import { withBackDatedDays } from "./backDating";

const tag = { since: "2027-01-20" };
const onTheDay = localDate => ({ localDate, createdAt: `${localDate}T12:00Z` });
const later = localDate => ({ localDate, createdAt: "2027-01-22T12:00Z" });

test.each([
    [[onTheDay("2027-01-10"), later("2027-01-10")], "2027-01-10"],
    [[later("2027-01-10"), onTheDay("2027-01-10")], "2027-01-10"],
    [
        [later("2021-05-01"), onTheDay("2027-01-09"), later("2027-01-10")],
        "2027-01-10",
    ],
    [[later("2021-05-01"), onTheDay("2027-01-10")], "2027-01-20"],
])(
    "only an unbroken run of filled-in days moves the first day (%#)",
    (checkIns, since) => {
        expect(withBackDatedDays([tag], checkIns)).toEqual([{ since }]);
    }
);
