import { aCheckIn } from "@/test/builders/checkIn";
import { morningAfterWords } from "./morningAfter";

test.each([
    ["20", "low", "07:30", "Yesterday was heavy. How is this morning?"],
    ["20", "awful", "15:00", "Yesterday was heavy. How is today going?"],
    ["20", "low", "01:00", null],
    ["20", "okay", "07:30", null],
    ["19", "low", "07:30", null],
    ["21", "low", "07:30", null],
])(
    "last checked in on the %sth as %s, at %s on the 21st",
    (day, mood, time, words) => {
        const latest = aCheckIn(`2027-01-${day}`, { mood });
        expect(morningAfterWords(latest, new Date(`2027-01-21T${time}`))).toBe(
            words
        );
    }
);

test.each([
    ["04:10", null],
    ["08:00", "Last night was heavy. How is this morning?"],
    ["15:00", null],
])("after an awful check-in at half past three, at %s", (time, words) => {
    const latest = aCheckIn("2027-01-21", {
        mood: "awful",
        localTime: "03:30",
    });
    expect(morningAfterWords(latest, new Date(`2027-01-21T${time}`))).toBe(
        words
    );
});
