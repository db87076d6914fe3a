import {
    type ActivityTag,
    NEW_TAG_DEFAULTS,
} from "@/domain/entities/activityTag";

/** A tag of the user's own. Its id is its name, unless it is given one. */
export function aTag(
    name: string,
    fields: Partial<ActivityTag> = {}
): ActivityTag {
    return {
        id: name,
        name,
        builtIn: false,
        archived: false,
        since: "2020-01-01",
        updatedAt: "2027-01-01T00:00:00.000Z",
        ...NEW_TAG_DEFAULTS,
        ...fields,
    };
}
