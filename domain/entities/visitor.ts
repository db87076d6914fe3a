import { z } from "zod";
import type { Descriptor } from "./descriptor";
import { instantField, localDateField } from "./fields";
import { newerEdit, withValues } from "./mergeRules";

/** Roughly from the soonest to come to the latest. */
// prettier-ignore
export const VISITOR_IDS = [
    "snail", "dragonfly", "toadstool", "boat", "cloud", "rabbit",
    "pebbles", "owl", "hedgehog", "duckling", "moth", "lantern",
    "otter", "turtle", "teapot", "ladybird", "koi", "bee",
    "bat", "mouse", "fox", "kite", "heron", "swan",
] as const;
export type VisitorId = (typeof VISITOR_IDS)[number];

/** A visitor that has come to the pond. */
export const visitorSchema = z.object({
    id: z.enum(VISITOR_IDS),
    localDate: localDateField,
    arrivedAt: instantField,
    /** Null until the user chooses. */
    isSitting: z.boolean().nullable(),
    /** When the user last chose. */
    updatedAt: instantField,
});

export type Visitor = z.infer<typeof visitorSchema>;

/** One that came to both phones keeps its first arrival and the latest choice. */
function mergeVisitors(ours: Visitor, theirs: Visitor): Visitor {
    const { localDate, arrivedAt } =
        Date.parse(theirs.arrivedAt) < Date.parse(ours.arrivedAt)
            ? theirs
            : ours;
    const { isSitting, updatedAt } = newerEdit(ours, theirs);
    return withValues(ours, { localDate, arrivedAt, isSitting, updatedAt });
}

export const visitorDescriptor = {
    schema: visitorSchema,
    noun: ["pond visitor"],
    key: "id",
    order: ["localDate", "arrivedAt"],
    blankWriting: {},
    // Who has come tells of records that a selection may leave out.
    selected: { by: "nothing" },
    merge: mergeVisitors,
    isUncounted: true,
} as const satisfies Descriptor<Visitor>;
