import { aCheckIn } from "@/test/builders/checkIn";
import { callsForBreathing } from "./breathingOffer";

const at = time => new Date(`2027-01-${time}`);
const createdAt = at("21T23:30").toISOString();

test.each([
    ["a fresh low", "low", "21", null, "21T23:31", true],
    [
        "an awful one just before midnight",
        "awful",
        "21",
        null,
        "22T00:20",
        true,
    ],
    ["a tool finished before it", "low", "21", "21T20:00", "21T23:31", true],
    ["an okay one", "okay", "21", null, "21T23:31", false],
    ["a day filled in late", "low", "15", null, "21T23:31", false],
    ["a tool finished since", "low", "21", "21T23:33", "21T23:34", false],
    ["the next morning", "low", "21", null, "22T08:00", false],
])(
    "the offer of breathing after %s",
    (_, mood, day, toolAt, now, isOffered) => {
        const checkIn = aCheckIn(`2027-01-${day}`, { mood, createdAt });
        expect(
            callsForBreathing(
                checkIn,
                toolAt && at(toolAt).toISOString(),
                at(now)
            )
        ).toBe(isOffered);
    }
);
