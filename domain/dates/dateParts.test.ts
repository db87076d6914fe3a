import { withPart } from "./dateParts";

test.each([
    ["2027-01-21", "date", 3, "2027-01-03"],
    ["2027-01-31", "month", 1, "2027-02-28"],
    ["2024-02-29", "year", 2025, "2025-02-28"],
])("%s with its %s set to %d is %s", (day, part, value, result) => {
    expect(withPart(day, part, value)).toBe(result);
});
