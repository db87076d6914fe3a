import { patternInputOf, reportOn } from "@/test/builders/patternInput";
import { factsSoFar, watchedIn } from "./soFar";

const MOODS = [5, 4, 3, 2, 5, 3, 1, 4];
const report = reportOn(
    patternInputOf(MOODS.length, index => ({
        mood: MOODS[index],
        tags: { Walk: MOODS[index] >= 4, Work: index % 2 === 1 },
    }))
);
const lines = facts =>
    facts.map(({ title, detail }) => `${title}: ${detail}`.replace(/\s/g, " "));

test("before any finding, plain counts show their days", () => {
    const feelings = [
        { word: "Tired", uses: 3 },
        { word: "Calm", uses: 2 },
        { word: "calm", uses: 2 },
    ];
    expect(lines(factsSoFar(report, feelings))).toEqual([
        "Most common feelings: Calm 4 times · Tired 3 times",
        "Most common tags in 8 days: Walk on 4 · Work on 4",
        "Your 4 best days held: Walk on 4 · Work on 2",
        "Your 2 hardest days held: Work on 1",
    ]);
    expect(watchedIn(report)[0].detail).toBe(
        "Good on 4 of 4 days, against 0 of 4"
    );
});

test("days that were all alike have no best or hardest", () => {
    const alike = patternInputOf(5, () => ({ mood: 4, tags: { Walk: true } }));
    expect(lines(factsSoFar(reportOn(alike), []))).toEqual([
        "Most common tags in 5 days: Walk on 5",
    ]);
});

test.each([
    [5, 3, "Your 4 hardest days held: Rare on 4"],
    [1, 3, "Your 4 best days held: Rare on 4"],
])(
    "someone who is nearly always at %i is told of the days that differ",
    (usual, rare, line) => {
        const input = patternInputOf(40, index => ({
            mood: index % 10 ? usual : rare,
            tags: { Rare: index % 10 === 0, Work: index % 10 > 0 },
        }));
        expect(lines(factsSoFar(reportOn(input), [])).slice(1)).toEqual([line]);
    }
);

test("a tag from one day is not compared with anything", () => {
    const input = patternInputOf(3, index => ({
        mood: 3 + index,
        tags: { Walk: index === 2 },
    }));
    expect(watchedIn(reportOn(input))[0].detail).toBe("1 day so far");
});
