import { z } from "zod";
import type { Descriptor } from "./descriptor";
import {
    clockTimeField,
    countField,
    idField,
    instantField,
    localDateField,
} from "./fields";

/** In the order in which the plan is read. */
export const PLAN_PARTS = [
    "signs",
    "helps",
    "places",
    "people",
    "professionals",
    "home",
] as const;
export type PlanPart = (typeof PLAN_PARTS)[number];

/**
 * One line of the safety plan. Its words never change: an edit replaces it with
 * a new line. So two copies of a plan merge by adding, and no new wording is lost.
 */
export const safetyPlanLineSchema = z.object({
    id: idField,
    part: z.enum(PLAN_PARTS),
    text: z.string(),
    /** As it was typed. */
    phone: z.string().nullable(),
    /** Its place within its part. */
    position: countField,
    localDate: localDateField,
    localTime: clockTimeField,
    createdAt: instantField,
});

export type SafetyPlanLine = z.infer<typeof safetyPlanLineSchema>;

/** A removed line keeps its id and loses its words, so that no older backup can bring it back. */
export const NO_WORDS = { text: "", phone: null };

export const isRemoved = (line: Pick<SafetyPlanLine, "text" | "phone">) =>
    line.text === "" && line.phone === null;

export const safetyPlanLineDescriptor = {
    schema: safetyPlanLineSchema,
    noun: ["safety plan line"],
    key: "id",
    order: ["localDate", "createdAt", "position"],
    blankWriting: NO_WORDS,
    isMostlyWriting: true,
    // A selection is usually made for someone else to read.
    selected: { by: "nothing" },
    merge: (ours, theirs) =>
        isRemoved(theirs) && !isRemoved(ours) ? theirs : ours,
    isRemoved,
} as const satisfies Descriptor<SafetyPlanLine>;
