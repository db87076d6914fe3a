import { type ActivityTag, tagKey } from "@/domain/entities/activityTag";
import { mergeByKey } from "./changes";
import { newerEdit, withValues } from "./resolvers";

/**
 * Tags match by id and otherwise by name. `ourIds` turns a list of the file's
 * tag ids into the journal's, and drops any that name no tag.
 */
export function mergeTags(
    ours: readonly ActivityTag[],
    theirs: readonly ActivityTag[]
) {
    const ourTags = new Map(ours.map(tag => [tag.id, tag]));
    const merged = new Map(ourTags);
    const idFor = new Map(ours.map(({ id }) => [id, id]));
    const put = (tag: ActivityTag, ...others: ActivityTag[]) => {
        const [since] = [tag, ...others].map(each => each.since).sort();
        merged.set(tag.id, withValues(tag, { since }));
    };

    for (const tag of theirs) {
        const our = ourTags.get(tag.id);
        if (our) put(newerEdit(our, tag), our, tag);
    }

    // Tags that keep their names go first, so a rename cannot take one in use.
    const isRenamed = (tag: ActivityTag) =>
        merged.get(tag.id)?.name !== tag.name;
    const idsByName = new Map(
        ours
            .filter(tag => !isRenamed(tag))
            .map(tag => [tagKey(tag.name), tag.id])
    );
    for (const our of ours.filter(isRenamed)) {
        const renamed = merged.get(our.id) ?? our;
        const { name } = idsByName.has(tagKey(renamed.name)) ? our : renamed;
        merged.set(our.id, { ...renamed, name });
        idsByName.set(tagKey(name), our.id);
    }

    for (const tag of theirs.filter(({ id }) => !ourTags.has(id))) {
        const id = idsByName.get(tagKey(tag.name)) ?? tag.id;
        put(merged.get(id) ?? tag, tag);
        idsByName.set(tagKey(tag.name), id);
        idFor.set(tag.id, id);
    }

    return {
        changes: mergeByKey(
            "ActivityTag",
            ours,
            [...merged.values()],
            (_, tag) => tag
        ),
        ourIds: (ids: readonly string[]) => [
            ...new Set(ids.flatMap(id => idFor.get(id) ?? [])),
        ],
    };
}
