import { z } from "zod";
import type { IconName } from "@/constants/icons";
import optionSets from "@/data/cbt/options.json";
import { clockTimeField } from "@/domain/entities/fields";

export const wording = z.string().min(1);
export const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

/** A test checks each name against the icon font. */
export const iconName = slug.pipe(z.custom<IconName>());

/** A question's id or, for an earlier session's answer, `session.question`. */
export const answerReference = z.string().regex(/^([a-z-]+\.)?[a-zA-Z]+$/);

/** The id of the option that rules out all the others. */
export const NONE = "none";

const optionSchema = z.strictObject({
    id: slug,
    label: wording,
    detail: wording.optional(),
    icon: iconName.optional(),
    /** Shown once the option is chosen. */
    feedback: wording.optional(),
    /** Choosing it offers the crisis card. */
    needsHelp: z.literal(true).optional(),
    /** It is offered, quoted and practised only while a sleep window is in force. */
    needsWindow: z.literal(true).optional(),
    /** Choosing it ends the sleep window. */
    endsWindow: z.literal(true).optional(),
    /** For a practice: where in the app it is done. */
    tool: z
        .enum([
            "breathing",
            "grounding",
            "breathing-or-grounding",
            "untangle",
            "worry-log",
            "sleep-diary",
            "check-in-note",
        ])
        .optional(),
    /** How often that week. Without it, once a day. */
    times: z.int().positive().optional(),
});

const OPTION_SETS: Record<string, unknown> = optionSets;

/** Written out, or the name of a set in `options.json`. */
const options = z.preprocess(
    value => (typeof value === "string" ? OPTION_SETS[value] : value),
    z.array(optionSchema).min(2)
);

const asked = z.strictObject({
    /** The key of the stored answer. Never rename or reuse one. */
    id: z.string().regex(/^[a-zA-Z]+$/),
    label: wording,
    /** One answer holds for the whole programme, wherever it is asked. */
    standing: z.literal(true).optional(),
    /**
     * The question is shown empty. Its standing answer still applies until the user
     * gives another.
     */
    startsBlank: z.literal(true).optional(),
});

const scaleEnds = { low: wording, high: wording };
const itemPrompts = {
    hint: wording,
    suggestions: z.array(wording).default([]),
    most: z.int().positive().default(12),
};

export const questionSchema = z.discriminatedUnion("kind", [
    asked.extend({ kind: z.literal("text"), hint: wording }),
    asked.extend({
        kind: z.literal("rating"),
        ...scaleEnds,
        /** The earlier rating that the recap compares this one with. */
        before: answerReference.optional(),
        /** What the recap calls that pair. */
        measures: wording.optional(),
    }),
    asked.extend({ kind: z.literal("time"), suggested: clockTimeField }),
    asked.extend({
        kind: z.literal("choice"),
        options,
        max: z.int().positive().optional(),
    }),
    asked.extend({
        kind: z.literal("quiz"),
        options,
        /** The options on offer. Each one in `fits` is a right answer. */
        among: z.array(slug).min(2),
        fits: z.array(slug).min(1),
        explanation: wording,
    }),
    asked.extend({ kind: z.literal("list"), ...itemPrompts }),
    asked.extend({ kind: z.literal("sort"), ...itemPrompts, groups: options }),
    asked.extend({
        kind: z.literal("ladder"),
        ...itemPrompts,
        ...scaleEnds,
        fewest: z.int().positive().default(2),
        /** The rating to begin at. Without it, the easiest step comes first. */
        startNear: z.int().optional(),
    }),
    asked.extend({ kind: z.literal("sleepWindow") }),
]);

export type Option = z.infer<typeof optionSchema>;
export type Question = z.infer<typeof questionSchema>;
export type QuestionKind = Question["kind"];
export type QuestionOf<Kind extends QuestionKind> = Extract<
    Question,
    { kind: Kind }
>;
