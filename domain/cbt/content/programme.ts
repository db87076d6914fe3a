import { z } from "zod";
import sharedSteps from "@/data/cbt/sharedSteps.json";
import { once } from "@/domain/work/once";
import { drawingSchema, mark } from "./drawing";
import {
    answerReference,
    iconName,
    questionSchema,
    slug,
    wording,
} from "./question";

const conditionSchema = z.union([
    z.enum(["sleepChangesSafe", "sleepChangesRuledOut"]),
    z.strictObject({ answer: wording, is: slug }),
    z.strictObject({ answer: wording, isNot: slug }),
]);

const exampleSchema = z.strictObject({
    text: wording,
    rows: z
        .array(z.strictObject({ label: wording, text: wording }))
        .default([]),
});

/** `{ "use": id, … }` is that shared step, with the other fields laid over it. */
function withSharedStep(step: Record<string, unknown>) {
    const { use, ...own } = step;
    return { ...sharedSteps.find(shared => shared.id === use), ...own };
}

/** One page of a session. With no questions it is a reading card. */
export const stepSchema = z.preprocess(
    withSharedStep,
    z.strictObject({
        id: slug,
        /** What the programme teaches. It comes before the step's own title. */
        offer: z
            .strictObject({ title: wording, marks: z.array(mark).length(3) })
            .optional(),
        title: wording,
        drawing: drawingSchema.optional(),
        body: z.array(wording).default([]),
        points: z
            .array(
                z.strictObject({
                    icon: iconName,
                    title: wording,
                    text: wording,
                })
            )
            .default([]),
        example: exampleSchema.optional(),
        /** Earlier answers to show above the questions. */
        quotes: z.array(answerReference).default([]),
        questions: z.array(questionSchema).default([]),
        sleep: z.enum(["diary", "comparison"]).optional(),
        caution: wording.optional(),
        links: z.array(z.enum(["breathing", "grounding", "help"])).default([]),
        when: conditionSchema.optional(),
        /**
         * The step tests a thought or asks something hard, so it is left out after
         * a sign of risk.
         */
        challenges: z.literal(true).optional(),
        /** The forward button's label. */
        next: wording.optional(),
        /** The label of a second button, which finishes without the later steps. */
        finishHere: wording.optional(),
    })
);

const sessionSchema = z
    .strictObject({
        id: slug,
        title: wording,
        summary: wording,
        /** Opens the recap. */
        takeaway: wording,
        steps: z.array(z.unknown()).min(1),
    })
    .transform(({ steps: content, ...session }) => {
        const checkedSteps = once(() =>
            content.map(step => stepSchema.parse(step))
        );
        return {
            ...session,
            /** Checked on first use, so that a list of sessions does not pay for it. */
            get steps() {
                return checkedSteps();
            },
        };
    });

export const programmeSchema = z.strictObject({
    id: z.enum(["stress", "burnout", "anxiety", "insomnia"]),
    title: wording,
    theme: wording,
    /** What informs the programme. None of these bodies endorses it. */
    guidance: z.array(wording).min(1),
    sessions: z.array(sessionSchema).length(6),
});

/** The sessions that stand alone in Tools. */
export const exercisesSchema = z.strictObject({
    id: z.literal("tools"),
    title: wording,
    sessions: z.array(sessionSchema),
});

export type Condition = z.infer<typeof conditionSchema>;
export type Example = z.infer<typeof exampleSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Programme = z.infer<typeof programmeSchema>;
export type ProgrammeId = Programme["id"];
/** What a stored attempt's `programId` names: a programme, or the exercises. */
export type Collection = Programme | z.infer<typeof exercisesSchema>;

/** Names a session as a stored attempt does. */
export type SessionKey = { programId: string; sessionId: string };
