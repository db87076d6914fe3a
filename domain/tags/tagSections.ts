import type { ActivityTag } from "@/domain/entities/activityTag";
import type { TagGroup } from "@/domain/entities/tagGroup";
import { countEach } from "@/domain/lists/countEach";

/** Some tags under one heading, in the user's order. A group's section has the group's id. */
export type TagSection = {
    kind: "goals" | "pinned" | "mostUsed" | "group" | "other" | "archived";
    id: string;
    title: string;
    tags: ActivityTag[];
};

/** With more unpinned tags than this, the form offers the most used and keeps the rest a tap away. */
const MANY_TAGS = 16;
const MOST_USED = 12;
/** Beside pins and groups, a tag must be used at least this often, against the most used one, to be listed apart. */
const USUAL_SHARE = 0.1;

const section = (
    kind: TagSection["kind"],
    title: string,
    tags: ActivityTag[],
    id: string = kind
): TagSection => ({ kind, id, title, tags });

export const hasTags = ({ tags }: TagSection) => tags.length > 0;

/** Puts each tag in exactly one section. Some sections may be empty. */
export function sectionsOf(
    tags: readonly ActivityTag[],
    groups: readonly TagGroup[]
): TagSection[] {
    const pinned = section("pinned", "Pinned", []);
    const grouped = groups.map(({ id, name }) =>
        section("group", name, [], id)
    );
    const other = section("other", "Other tags", []);
    const archived = section("archived", "Archived", []);

    function homeOf(tag: ActivityTag) {
        if (tag.archived) return archived;
        if (tag.pinned) return pinned;
        return grouped.find(({ id }) => id === tag.groupId) ?? other;
    }

    for (const tag of tags) homeOf(tag).tags.push(tag);
    if (!hasTags(pinned) && groups.length === 0) other.title = "Tags";
    return [pinned, ...grouped, other, archived];
}

export type TagChoices = {
    tags: ActivityTag[];
    groups: TagGroup[];
    /** A tag's id once for each of the latest check-ins that has it. */
    recentUses: string[];
    /** The tags of the goals that are running. */
    goalTagIds: string[];
};

/**
 * What the check-in form offers. Goals' tags come first. They and `keptIds` are on
 * the form whatever else is left off it, even if they are archived.
 */
export function formSections(
    choices: TagChoices,
    keptIds: readonly string[]
): TagSection[] {
    const hasGoal = (tag: ActivityTag) => choices.goalTagIds.includes(tag.id);
    const first = choices.tags.filter(hasGoal);
    const tags = choices.tags.filter(tag => !hasGoal(tag));
    const rest = usualSections({ ...choices, tags }, keptIds);
    if (first.length === 0) return rest;
    // A goal alone brings no headings to a form that had none.
    return rest.every(({ kind }) => kind === "other")
        ? [
              section("other", "Tags", [
                  ...first,
                  ...rest.flatMap(each => each.tags),
              ]),
          ]
        : [section("goals", "Goals", first), ...rest];
}

function usualSections(
    { tags, groups, recentUses }: TagChoices,
    keptIds: readonly string[]
): TagSection[] {
    const isKept = (tag: ActivityTag) => keptIds.includes(tag.id);
    const sections = sectionsOf(
        tags.map(tag => (isKept(tag) ? { ...tag, archived: false } : tag)),
        groups
    ).filter(({ kind }) => kind !== "archived");

    const unpinned = tags.filter(tag => !tag.archived && !tag.pinned);
    if (unpinned.length <= MANY_TAGS) return sections.filter(hasTags);

    const isArranged = sections.some(
        each => each.kind !== "other" && hasTags(each)
    );
    const counts = countEach(recentUses);
    const usesOf = (tag: ActivityTag) => counts.get(tag.id) ?? 0;
    const leastUses = isArranged
        ? USUAL_SHARE * Math.max(1, ...counts.values())
        : 0;
    const mostUsed = unpinned
        .filter(tag => usesOf(tag) >= leastUses)
        .sort((a, b) => usesOf(b) - usesOf(a))
        .slice(0, MOST_USED)
        .map(tag => tag.id);
    const isMostUsed = (tag: ActivityTag) => mostUsed.includes(tag.id);
    // Without pins or groups there are no headings, so one list holds both.
    const staysAmongOthers = (tag: ActivityTag) =>
        isMostUsed(tag) ? !isArranged : isKept(tag);

    return sections
        .flatMap(each => {
            if (each.kind === "other")
                return { ...each, tags: each.tags.filter(staysAmongOthers) };
            if (each.kind !== "pinned" || !isArranged) return each;
            return [
                each,
                section("mostUsed", "Most used", unpinned.filter(isMostUsed)),
            ];
        })
        .filter(hasTags);
}
