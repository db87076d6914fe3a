// A diary's tags and amounts get new ids at every import, so they are compared by name.
import { namesOfTag } from "@/domain/entities/activityTag";
import { amountDescriptor } from "@/domain/entities/amount";
import type { Records } from "@/domain/entities/entities";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { nameKeysAmong } from "@/domain/text/names";
import type { Pair } from "./pairOff";

/** For the id of a tag or amount, a key that it shares with its namesakes and with any that it was merged with. */
export type NameOf = (id: string) => string;

export function namesIn(ours: Records, theirs: Records): NameOf {
    const tags = [...theirs.ActivityTag, ...ours.ActivityTag];
    const keyOf = nameKeysAmong(tags.flatMap(namesOfTag));
    const keptNames = new Map(
        tags.flatMap(({ name, mergedTags }) =>
            Object.values(mergedTags).map(gone => [keyOf(gone), name])
        )
    );
    const names = new Map<string, string>();
    for (const { id, name } of tags)
        names.set(id, `tag ${keyOf(keptNames.get(keyOf(name)) ?? name)}`);
    for (const amount of [...theirs.Amount, ...ours.Amount])
        names.set(amount.id, `amount ${amountDescriptor.sameWhen(amount)}`);
    return id => names.get(id) ?? id;
}

/** For each tag and amount, a text that says which of these check-ins have it, and with what value. */
function usesIn(checkIns: readonly MoodEntry[]): Map<string, string> {
    const uses = new Map<string, string>();
    const add = (id: string, use: string) =>
        uses.set(id, `${uses.get(id) ?? ""} ${use}`);
    checkIns.forEach(({ tagIds, amounts }, index) => {
        for (const id of tagIds) add(id, `${index}`);
        for (const id in amounts) add(id, `${index}=${amounts[id]}`);
    });
    return uses;
}

/**
 * Finds the tags and amounts that the user has renamed since an earlier import:
 * each side has a name that the other lacks, on exactly the same check-ins. It
 * gives the stored id for the file's.
 */
export function findRenamed(
    pairs: readonly Pair[],
    nameOf: NameOf
): Map<string, string> {
    const ours = usesIn(pairs.map(pair => pair.ours));
    const theirs = usesIn(pairs.map(pair => pair.theirs));
    function onlyIn(side: typeof ours, other: typeof ours) {
        const otherNames = new Set([...other.keys()].map(nameOf));
        return [...side].filter(([id]) => !otherNames.has(nameOf(id)));
    }
    const ourIds = new Map(onlyIn(ours, theirs).map(([id, use]) => [use, id]));
    const renamed = new Map<string, string>();
    for (const [theirId, use] of onlyIn(theirs, ours)) {
        const ourId = ourIds.get(use);
        if (ourId) renamed.set(theirId, ourId);
        ourIds.delete(use);
    }
    return renamed;
}
