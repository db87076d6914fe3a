import {
    breathAt,
    BREATHING_KINDS,
    RHYTHMS,
    SESSION_MINUTES,
    sessionSeconds,
    startOfBreath,
} from "./breathing";

test("a minute of box breathing finishes its fourth breath, at 64 s", () => {
    expect(sessionSeconds(RHYTHMS.box, 1)).toBe(64);
});

describe.each(BREATHING_KINDS)("%s", kind => {
    const rhythm = RHYTHMS[kind];

    test.each(SESSION_MINUTES)(
        "lasts its %i min and ends breathed out",
        minutes => {
            const seconds = sessionSeconds(rhythm, minutes);
            const last = breathAt(rhythm, seconds - 0.01);
            expect(seconds).toBeGreaterThanOrEqual(minutes * 60);
            expect(seconds).toBeLessThan(minutes * 60 + 19);
            expect(["out", "rest"]).toContain(last.phase);
            expect(last.fullness).toBeCloseTo(0);
        }
    );

    test("never jumps between frames", () => {
        const at = frame => breathAt(rhythm, frame / 60).fullness;
        const steps = Array.from({ length: 2400 }, (_, frame) =>
            Math.abs(at(frame + 1) - at(frame))
        );
        expect(Math.max(...steps)).toBeLessThan(0.01);
    });
});

test.each([
    ["box", 0, "in", 4],
    ["box", 4, "hold", 4],
    ["box", 15.5, "rest", 0.5],
    ["478", 11, "out", 8],
    ["478", 19 * 15 + 10, "hold", 1],
    ["coherent", 5, "out", 5],
    ["coherent", 290, "in", 5],
])(
    "%s at %d s is in the phase %s with %d s left",
    (kind, elapsed, phase, left) => {
        expect(breathAt(RHYTHMS[kind], elapsed)).toMatchObject({ phase, left });
    }
);

test("a pause picks up at the start of the breath it interrupted", () => {
    expect(startOfBreath(RHYTHMS.box, 38.2)).toBe(32);
});
