import { z } from "zod";
import { nameKey } from "@/domain/text/names";
import type { Descriptor } from "./descriptor";
import { idField, instantField, positionField } from "./fields";
import { newerEdit } from "./mergeRules";

/** A heading under which the check-in form folds some tags. */
export const tagGroupSchema = z.object({
    id: idField,
    name: z.string().min(1),
    position: positionField,
    updatedAt: instantField,
});

export type TagGroup = z.infer<typeof tagGroupSchema>;

export const tagGroupDescriptor = {
    schema: tagGroupSchema,
    noun: ["group of tags", "groups of tags"],
    key: "id",
    nameField: "name",
    blankWriting: {},
    selected: { by: "reference" },
    merge: newerEdit,
    sameWhen: group => nameKey(group.name),
    isUncounted: true,
} as const satisfies Descriptor<TagGroup>;
