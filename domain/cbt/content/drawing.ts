import { z } from "zod";
import { iconName, wording } from "./question";

/** Short enough for its place in a drawing on the narrowest phone. */
const label = wording.max(30);
const tone = z.enum(["rose", "moon", "mint", "sky", "lilac"]);
const percent = z.number().min(0).max(100);

/** A coloured disc with its words. */
export const mark = z.strictObject({ icon: iconName, tone, label });
const markWithDetail = mark.extend({ detail: wording.max(60).optional() });

/** What a screen reader says in place of the drawing. */
const spoken = { description: wording.min(40) };

const loop = z.strictObject({
    kind: z.literal("loop"),
    ...spoken,
    /** Clockwise from the top. */
    marks: z.array(mark).length(4),
});

const scales = z.strictObject({
    kind: z.literal("scales"),
    ...spoken,
    marks: z.array(markWithDetail).length(2),
    heavier: z.enum(["left", "right", "neither"]),
});

const ladder = z.strictObject({
    kind: z.literal("ladder"),
    ...spoken,
    /** From the lowest rung up. */
    marks: z.array(markWithDetail).min(3).max(5),
});

const fork = z.strictObject({
    kind: z.literal("fork"),
    ...spoken,
    start: mark,
    marks: z.array(markWithDetail).min(2).max(3),
});

/** Heights at even steps from left to right. */
const heights = z.array(percent).min(3);

const curve = z
    .strictObject({
        kind: z.literal("curve"),
        ...spoken,
        /** What the height stands for. */
        measure: label,
        ends: z.tuple([label, label]),
        line: heights,
        /** A dotted line to compare it with. */
        other: z.strictObject({ label, line: heights }).optional(),
        /** Each sits on the line, `at` one of its heights. */
        marks: z
            .array(
                mark.extend({
                    at: z.int().min(0),
                    words: z.enum(["above", "below"]),
                })
            )
            .min(1)
            .max(4),
    })
    .refine(({ line, marks }) => marks.every(({ at }) => at < line.length), {
        error: "A mark is beyond the end of the line",
    });

const bars = z.strictObject({
    kind: z.literal("bars"),
    ...spoken,
    /** What the gaps stand for, and then the stretches. */
    marks: z.tuple([mark, mark]),
    bars: z
        .array(
            z.strictObject({
                label: wording,
                /** Each runs from one percentage of the bar to another. */
                stretches: z.array(
                    z.tuple([percent, percent]).refine(([a, b]) => a < b)
                ),
            })
        )
        .length(2),
});

export const drawingSchema = z.discriminatedUnion("kind", [
    loop,
    scales,
    ladder,
    fork,
    curve,
    bars,
]);

export type Drawing = z.infer<typeof drawingSchema>;
export type DrawingOf<Kind> = Extract<Drawing, { kind: Kind }>;
export type Mark = z.infer<typeof markWithDetail>;
