import fc from "fast-check";
import { formatRelativeDay, formatTime, formatWeek } from "./format";
import {
    addDays,
    addMonths,
    daysBetween,
    eachDay,
    monthOf,
    toInstant,
    toLocalDate,
    weekdayOf,
    weekOf,
} from "./localDate";

test("days add across clock changes, leap days and years", () => {
    expect(addDays("2026-03-28", 2)).toBe("2026-03-30");
    expect(addDays("2024-02-28", 1)).toBe("2024-02-29");
    expect(addDays("2027-01-01", -1)).toBe("2026-12-31");
});

test("a date survives the trip to an instant and back", () => {
    fc.assert(
        fc.property(fc.integer({ min: -4000, max: 4000 }), days => {
            const date = addDays("2027-01-07", days);
            expect(daysBetween("2027-01-07", date)).toBe(days);
            expect(toLocalDate(toInstant(date, "12:00"))).toBe(date);
        }),
        { seed: 1 }
    );
});

test("a week runs Monday to Sunday unless a calendar asks otherwise", () => {
    expect(weekdayOf("2024-09-28")).toBe(6);
    expect(weekOf("2027-01-10")).toEqual({
        from: "2027-01-04",
        to: "2027-01-10",
    });
    expect(weekOf("2027-01-10", 0)).toEqual({
        from: "2027-01-10",
        to: "2027-01-16",
    });
});

test("months keep their own lengths", () => {
    expect(eachDay(monthOf("2024-02-10"))).toHaveLength(29);
    expect(addMonths("2027-01-31", 1)).toBe("2027-02-28");
});

test.each([
    ["2027-01-21", "Today"],
    ["2027-01-20", "Yesterday"],
    ["2027-01-18", "Monday"],
    ["2027-01-14", "14 Jan"],
    ["2027-01-22", "22 Jan"],
    ["2025-01-03", "3 Jan 2025"],
])("%s is called %s on 21 January 2027", (date, name) => {
    expect(formatRelativeDay(date, "2027-01-21")).toBe(name);
});

test("weeks and times read as people write them", () => {
    expect(formatWeek(weekOf("2027-01-12"), "2027-01-21")).toBe(
        "11–17\u00A0Jan"
    );
    expect(formatWeek(weekOf("2026-12-01"), "2027-01-21")).toBe(
        "30\u00A0Nov – 6\u00A0Dec\u00A02026"
    );
    expect(formatTime("00:05", false)).toBe("12:05 am");
    expect(formatTime("12:30", false)).toBe("12:30 pm");
    expect(formatTime("21:04", true)).toBe("21:04");
});
