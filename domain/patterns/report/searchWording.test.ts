import { addDays } from "@/domain/dates/localDate";
import {
    FIRST_DAY,
    patternInputOf,
    reportOn,
} from "@/test/builders/patternInput";
import { describeSearch } from "./searchWording";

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
