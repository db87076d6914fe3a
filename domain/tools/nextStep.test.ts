import { aCheckIn } from "@/test/builders/checkIn";
import { callsForNextStep, nextStepFor } from "./nextStep";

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
    "the offer of a next step after %s",
    (_, mood, day, toolAt, now, isOffered) => {
        const checkIn = aCheckIn(`2027-01-${day}`, { mood, createdAt });
        expect(
            callsForNextStep(
                checkIn,
                toolAt && at(toolAt).toISOString(),
                at(now)
            )
        ).toBe(isOffered);
    }
);

test.each([
    [[], 5, "coherent", null],
    [["Sad", "Homesick"], 5, "coherent", null],
    [["Anxious"], 3, "coherent", "Anxious"],
    [["Anxious"], null, "coherent", "Anxious"],
    [["Tired", "anxious"], 4, "grounding", "anxious"],
    [["Angry"], 3, "coherent", "Angry"],
    [["Angry"], 5, "box", "Angry"],
    [["Angry", "Panicky"], 5, "grounding", "Panicky"],
])("%j at intensity %s leads to %s", (feelings, intensity, tool, feeling) => {
    const checkIn = aCheckIn("2027-01-21", {
        mood: "low",
        feelings,
        intensity,
    });
    expect(nextStepFor(checkIn)).toEqual({ tool, feeling });
});
