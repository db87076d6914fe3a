import { z } from "zod";
import { nameKey } from "@/domain/text/names";
import type { Descriptor } from "./descriptor";
import { iconField, idField, instantField, positionField } from "./fields";
import { newerEdit } from "./mergeRules";

/** A `scale` runs from 0 to 10. Only a `number` has a unit of the user's own. */
export const AMOUNT_KINDS = ["count", "hours", "scale", "number"] as const;

export const SCALE_TOP = 10;

/** A number that the user tracks, such as hours slept. Check-ins hold its values. */
export const amountSchema = z.object({
    id: idField,
    name: z.string().min(1),
    kind: z.enum(AMOUNT_KINDS),
    unit: z.string().min(1).nullable(),
    /** How the values of one day's check-ins become that day's value. */
    perDay: z.enum(["sum", "average"]),
    icon: iconField,
    /** It is not on the check-in form. Its values stay. */
    archived: z.boolean(),
    position: positionField,
    updatedAt: instantField,
});

export type Amount = z.infer<typeof amountSchema>;

export const amountDescriptor = {
    schema: amountSchema,
    noun: ["amount"],
    key: "id",
    nameField: "name",
    blankWriting: {},
    selected: { by: "reference" },
    merge: newerEdit,
    // The unit and the scale must match too: weight in pounds is not weight in
    // kilograms.
    sameWhen: ({ name, kind, unit }: Pick<Amount, "name" | "kind" | "unit">) =>
        JSON.stringify([
            nameKey(name),
            kind === "scale",
            unit && nameKey(unit),
        ]),
    isUncounted: true,
} as const satisfies Descriptor<Amount>;
