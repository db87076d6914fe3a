import { ENTITIES, type Records } from "@/domain/entities/entities";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import type { Incoming } from "@/domain/import/incoming";
import { nameKey } from "@/domain/text/names";
import { type Changes, mergeByKey } from "./changes";

type Likeness = (checkIn: MoodEntry) => string;

/** Takes each pair that is alike out of both sets. */
function pairOff(ours: Set<MoodEntry>, theirs: Set<MoodEntry>, by: Likeness) {
    if (ours.size === 0 || theirs.size === 0) return;
    const waiting = new Map<string, MoodEntry[]>();
    for (const checkIn of ours) {
        const key = by(checkIn);
        const alike = waiting.get(key) ?? [];
        alike.push(checkIn);
        waiting.set(key, alike);
    }
    for (const checkIn of theirs) {
        const match = waiting.get(by(checkIn))?.pop();
        if (!match) continue;
        ours.delete(match);
        theirs.delete(checkIn);
    }
}

/**
 * Drops the file's check-ins that are stored already under another id. `unclaimed`
 * are the stored ones, and `unknown` the file's, that no id has matched.
 */
function withoutThoseAlreadyStored(
    unclaimed: readonly MoodEntry[],
    unknown: readonly MoodEntry[],
    tagKeys: ReadonlyMap<string, string>,
    madeIds: ReadonlySet<string>
): MoodEntry[] {
    const moment: Likeness = each => `${each.localDate} ${each.localTime}`;
    const andNote: Likeness = each => `${moment(each)} ${each.note}`;
    const andTags: Likeness = each =>
        `${andNote(each)} ${[...new Set(each.tagIds.map(id => tagKeys.get(id)))].sort()}`;
    const andMood: Likeness = each => `${andTags(each)} ${each.mood}`;

    // Date and time decide how many rows match. The rest only picks which of
    // several in one minute they are.
    const ours = new Set(unclaimed);
    const rows = new Set(unknown.filter(({ id }) => madeIds.has(id)));
    for (const likeness of [andMood, andTags, andNote, moment])
        pairOff(ours, rows, likeness);

    // A row that was imported and then moved to another time keeps the minute of its `createdAt`.
    const edited = [...ours].filter(each => each.updatedAt !== each.createdAt);
    pairOff(new Set(edited), rows, each => each.createdAt.slice(0, 16));

    // One diary imported on two phones has other ids on each.
    const imported = new Set([...ours].filter(each => each.intensity === null));
    const records = new Set(unknown.filter(({ id }) => !madeIds.has(id)));
    pairOff(imported, records, andTags);

    return unknown.filter(each => rows.has(each) || records.has(each));
}

/** By id, a key that a tag shares with its namesakes and with any that it was merged with. */
function tagKeysOf(tags: Records["ActivityTag"]): Map<string, string> {
    const keptNames = new Map(
        tags.flatMap(({ name, mergedTags }) =>
            Object.values(mergedTags).map(gone => [nameKey(gone), name])
        )
    );
    return new Map(
        tags.map(({ id, name }) => [
            id,
            nameKey(keptNames.get(nameKey(name)) ?? name),
        ])
    );
}

export function mergeCheckIns(
    stored: Records,
    { records, madeIds, hasNotes }: Incoming
): Changes<MoodEntry> {
    const byId = mergeByKey(
        "MoodEntry",
        stored.MoodEntry,
        records.MoodEntry,
        (ours, theirs) => ENTITIES.MoodEntry.merge(ours, theirs, { hasNotes })
    );
    const theirIds = new Set(records.MoodEntry.map(({ id }) => id));
    const tags = [...records.ActivityTag, ...stored.ActivityTag];
    const added = withoutThoseAlreadyStored(
        stored.MoodEntry.filter(({ id }) => !theirIds.has(id)),
        byId.added,
        tagKeysOf(tags),
        madeIds
    );
    const alreadyStored = byId.added.length - added.length;
    return { ...byId, added, present: byId.present + alreadyStored };
}
