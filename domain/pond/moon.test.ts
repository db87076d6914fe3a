import { describeMoon, isSouthern, moonPhase } from "./moon";

// An eclipse of the sun needs a new moon, and one of the moon needs a full one.
it.each([
    ["2017-08-21T18:26Z", 0],
    ["2024-04-08T18:18Z", 0],
    ["2027-08-02T10:07Z", 0],
    ["2019-01-21T05:12Z", 0.5],
    ["2025-09-07T18:12Z", 0.5],
])("is within three hours of the eclipse at %s", (instant, phase) => {
    const apart = Math.abs(moonPhase(new Date(instant)) - phase);
    expect(Math.min(apart, 1 - apart) * 29.53 * 24).toBeLessThan(3);
});

it("names the phases in order", () => {
    expect([0.99, 0.2, 0.5, 0.8].map(describeMoon)).toEqual([
        "new",
        "waxing",
        "full",
        "waning",
    ]);
});

it("takes an unknown region to be northern", () => {
    expect(["NZ", "GB", "", null].map(isSouthern)).toEqual([
        true,
        false,
        false,
        false,
    ]);
});
