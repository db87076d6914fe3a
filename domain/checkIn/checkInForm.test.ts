import {
    blankCheckIn,
    checkInDraftSchema,
    differsFrom,
    isWithinAnHour,
} from "./checkInForm";

const start = { ...blankCheckIn(new Date("2027-01-21T08:00")), mood: "low" };

test.each([
    { mood: "good" },
    { intensity: 5 },
    { localDate: "2027-01-20" },
    { localTime: "07:00" },
    { tagIds: ["work"] },
    { feelings: ["Sad"] },
    { amounts: { coffee: 0 } },
    { note: "Tired" },
])("%j is a change", change => {
    expect(differsFrom({ ...start, ...change }, start)).toBe(true);
});

test("the same amounts entered in another order are no change", () => {
    expect(
        differsFrom(
            { ...start, amounts: { a: 1, b: 2 } },
            { ...start, amounts: { b: 2, a: 1 } }
        )
    ).toBe(false);
});

test("a draft from release 1.0 opens, and says nothing of feelings or amounts", () => {
    const draft = {
        localDate: "2027-01-21",
        localTime: "08:00",
        intensity: 3,
        tagIds: [],
        note: "Half a thought",
    };
    expect(checkInDraftSchema.parse(draft)).toStrictEqual(draft);
});

test("spaces that saving would trim are no change", () => {
    expect(differsFrom({ ...start, note: " \n" }, start)).toBe(false);
});

test.each([
    ["2027-01-21", "09:00", true],
    ["2027-01-21", "09:01", false],
    ["2027-01-21", "06:59", false],
    ["2027-01-22", "08:00", false],
])(
    "8 am on the 21st and %s %s are one sitting: %s",
    (localDate, localTime, is) => {
        expect(isWithinAnHour(start, { localDate, localTime })).toBe(is);
    }
);
