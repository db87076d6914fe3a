import { z } from "zod";
import { nameKey } from "@/domain/text/names";
import { capitalise } from "@/domain/text/wording";
import type { Descriptor } from "./descriptor";
import {
    iconField,
    idField,
    instantField,
    localDateField,
    positionField,
} from "./fields";
import { newerEdit, withValues } from "./mergeRules";

/** The limit for typed names. An imported name is never cut. */
export const TAG_NAME_LIMIT = 24;

export const activityTagSchema = z.object({
    id: idField,
    name: z.string().min(1),
    builtIn: z.boolean(),
    archived: z.boolean(),
    /** The first day on which it could be chosen. Patterns skip earlier days. */
    since: localDateField,
    updatedAt: instantField,
    groupId: idField.nullable(),
    pinned: z.boolean(),
    icon: iconField,
    position: positionField,
});

export type ActivityTag = z.infer<typeof activityTagSchema>;

/** How a tag starts, until the user arranges it. */
export const UNARRANGED = {
    groupId: null,
    pinned: false,
    icon: null,
    position: null,
} satisfies Partial<ActivityTag>;

export const activityTagDescriptor = {
    schema: activityTagSchema,
    noun: ["tag"],
    key: "id",
    nameField: "name",
    withinDates: ({ since }, { from, to }) => ({
        since: since < from ? from : since > to ? to : since,
    }),
    blankWriting: {},
    selected: { by: "reference" },
    references: [
        { field: "groupId", to: "TagGroup", namesColumn: "groupName" },
    ],
    merge: (ours, theirs) =>
        withValues(newerEdit(ours, theirs), {
            since: ours.since < theirs.since ? ours.since : theirs.since,
        }),
    sameWhen: tag => nameKey(tag.name),
    isUncounted: true,
} as const satisfies Descriptor<ActivityTag>;

const builtIn = (serial: number, name: string) => ({
    id: `00000000-0000-4000-8000-00000000000${serial}`,
    name,
});

/** The ids are the same on every phone, so exports merge cleanly. */
export const BUILT_IN_TAGS = {
    exercise: builtIn(1, "exercise"),
    sleep: builtIn(2, "sleep"),
    work: builtIn(3, "work"),
    social: builtIn(4, "social"),
    family: builtIn(5, "family"),
    outdoors: builtIn(6, "outdoors"),
    screenTime: builtIn(7, "screen time"),
} as const;

/** The name as a chip or a title shows it. A spelling like "iPad" is kept. */
export function tagLabel({ name }: { name: string }): string {
    return name === name.toLowerCase() ? capitalise(name) : name;
}
