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
import { editOrder, withValues } from "./mergeRules";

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
    /** The names of the tags that were merged into it, by the ids that they had. */
    mergedTags: z.record(idField, z.string().min(1)),
});

export type ActivityTag = z.infer<typeof activityTagSchema>;

/** How a tag starts, until the user arranges it. */
export const NEW_TAG_DEFAULTS = {
    groupId: null,
    pinned: false,
    icon: null,
    position: null,
    mergedTags: {},
} satisfies Partial<ActivityTag>;

/** Its own name, and those of the tags that were merged into it. */
export function namesOfTag({ name, mergedTags }: ActivityTag): string[] {
    return [name, ...Object.values(mergedTags)];
}

/** Gives `tag` the earlier `since` of the two, and the `mergedTags` of both. */
function withPastOf(tag: ActivityTag, other: ActivityTag): ActivityTag {
    const more = Object.entries(other.mergedTags).filter(
        ([id]) => id !== tag.id && !Object.hasOwn(tag.mergedTags, id)
    );
    return withValues(tag, {
        since: tag.since < other.since ? tag.since : other.since,
        mergedTags:
            more.length === 0
                ? tag.mergedTags
                : { ...tag.mergedTags, ...Object.fromEntries(more) },
    });
}

/** What `kept` becomes when `merged` is merged into it. */
export function joinTags(kept: ActivityTag, merged: ActivityTag): ActivityTag {
    const joined = withPastOf(kept, merged);
    return {
        ...joined,
        archived: kept.archived && merged.archived,
        groupId: kept.groupId ?? merged.groupId,
        pinned: kept.pinned || merged.pinned,
        icon: kept.builtIn ? kept.icon : (kept.icon ?? merged.icon),
        mergedTags: { ...joined.mergedTags, [merged.id]: merged.name },
    };
}

export const activityTagDescriptor = {
    schema: activityTagSchema,
    noun: ["tag"],
    key: "id",
    nameField: "name",
    withinDates: ({ since }, { from, to }) => ({
        since: since < from ? from : since > to ? to : since,
    }),
    blankWriting: {},
    selected: { by: "reference", without: { mergedTags: {} } },
    references: [
        { field: "groupId", to: "TagGroup", namesColumn: "groupName" },
    ],
    merge: (ours, theirs) =>
        editOrder(ours, theirs) > 0
            ? withPastOf(theirs, ours)
            : withPastOf(ours, theirs),
    sameWhen: tag => nameKey(tag.name),
    joining: {
        join: joinTags,
        joinedInto: tag =>
            Object.entries(tag.mergedTags).map(([id, name]) => ({
                ...tag,
                id,
                name,
            })),
        setAside: { archived: true },
    },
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

const FIRST_NAMES = new Map<string, string>(
    Object.values(BUILT_IN_TAGS).map(({ id, name }) => [id, name])
);

/** The name as a chip or a title shows it: as the user typed it, or a built-in name with a capital. */
export function tagLabel({ id, name }: { id: string; name: string }): string {
    return FIRST_NAMES.get(id) === name ? capitalise(name) : name;
}
