import { tagKey } from "@/domain/entities/activityTag";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import type { ImportedRecords } from "@/domain/import/importedEntities";
import type { Incoming } from "@/domain/import/incoming";
import { type Changes, mergeByKey } from "./changes";
import { editOrder, withMissingNote } from "./resolvers";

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

/** Those of `unknown` that are not one of `unclaimed` under another id. */
function withoutThoseAlreadyStored(
    unclaimed: readonly MoodEntry[],
    unknown: readonly MoodEntry[],
    tagKeys: ReadonlyMap<string, string>,
    madeIds: ReadonlySet<string>
): MoodEntry[] {
    const moment: Likeness = each => `${each.localDate} ${each.localTime}`;
    const andNote: Likeness = each => `${moment(each)} ${each.note}`;
    const andTags: Likeness = each =>
        `${andNote(each)} ${each.tagIds.map(id => tagKeys.get(id)).sort()}`;
    const andMood: Likeness = each => `${andTags(each)} ${each.mood}`;

    // Date and time decide how many rows match. The rest only picks which of
    // several in one minute they are.
    const ours = new Set(unclaimed);
    const rows = new Set(unknown.filter(({ id }) => madeIds.has(id)));
    for (const likeness of [andMood, andTags, andNote, moment])
        pairOff(ours, rows, likeness);

    // A row that was imported and then moved to another time keeps `createdAt`.
    const edited = [...ours].filter(each => each.updatedAt !== each.createdAt);
    pairOff(new Set(edited), rows, each => each.createdAt);

    // One diary imported on two phones has other ids on each.
    const imported = new Set([...ours].filter(each => each.intensity === null));
    const records = new Set(unknown.filter(({ id }) => !madeIds.has(id)));
    pairOff(imported, records, andTags);

    return unknown.filter(each => rows.has(each) || records.has(each));
}

export function mergeCheckIns(
    stored: ImportedRecords,
    { records, madeIds, hasNotes }: Incoming
): Changes<MoodEntry> {
    const byId = mergeByKey(
        "MoodEntry",
        stored.MoodEntry,
        records.MoodEntry,
        (ours, theirs) => {
            const order = editOrder(ours, theirs);
            if (order === 0) return withMissingNote(ours, theirs);
            if (order < 0) return ours;
            return hasNotes ? theirs : withMissingNote(theirs, ours);
        }
    );
    const theirIds = new Set(records.MoodEntry.map(({ id }) => id));
    const tags = [...records.ActivityTag, ...stored.ActivityTag];
    const added = withoutThoseAlreadyStored(
        stored.MoodEntry.filter(({ id }) => !theirIds.has(id)),
        byId.added,
        new Map(tags.map(({ id, name }) => [id, tagKey(name)])),
        madeIds
    );
    const twins = byId.added.length - added.length;
    return { ...byId, added, present: byId.present + twins };
}
