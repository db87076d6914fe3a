import { addDays } from "@/domain/dates/localDate";
import {
    FIRST_DAY,
    patternInputOf,
    reportOn,
} from "@/test/builders/patternInput";
import { describeLocked, describeSearch } from "./searchWording";

test.each([
    [0, "Ready for some tags"],
    [4, "4 of 14 days"],
    [14, "Nothing stands out yet"],
])("100 days, the last %i with a tag on offer: %s", (days, title) => {
    const first = 100 - days;
    const { entries } = patternInputOf(100, index => ({
        mood: 3,
        tags: { run: index === first },
    }));
    const tags = [{ id: "run", since: addDays(FIRST_DAY, first) }];
    expect(describeSearch(reportOn({ entries, tags })).title).toBe(title);
});

test("the free view counts Solid and Likely findings, gaps too, and never Possible ones", () => {
    const answer = (tier, q) => ({ tested: { tier, q } });
    const locked = (headlines, gaps) =>
        describeLocked({ dayCount: 400, headlines, gaps, earlySigns: [] });
    const possible = answer("likely", 0.04);

    expect(
        locked(
            [answer("solid", 0), answer("likely", 0.005), possible],
            [answer("solid", 0)]
        )
    ).toEqual({
        title: "3 patterns are waiting",
        message: expect.stringMatching(
            /^2 rated Solid and 1 rated Likely, from your 400/
        ),
    });
    expect(locked([possible], []).title).toBe("No firm patterns yet");
});
