import { ENTITIES, type Records } from "@/domain/entities/entities";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { replaceIds } from "@/domain/entities/replaceIds";
import type { Incoming } from "@/domain/import/incoming";
import { type CheckInChanges, mergeByKey } from "./changes";
import { fillIn, holdsNote } from "./fillIn";
import {
    isAsImported,
    isEdited,
    matchClashes,
    matchRows,
    momentNoteAndTags,
} from "./matchRows";
import { findRenamed, namesIn } from "./namesakes";
import { pairOff } from "./pairOff";

function withIds(checkIn: MoodEntry, ids: ReadonlyMap<string, string>) {
    if (ids.size === 0) return checkIn;
    const idFor = (id: string) => ids.get(id) ?? id;
    return {
        ...checkIn,
        tagIds: replaceIds(checkIn.tagIds, idFor),
        amounts: replaceIds(checkIn.amounts, idFor),
    } as MoodEntry;
}

export function mergeCheckIns(
    stored: Records,
    { records, madeIds, hasNotes, onClash }: Incoming
): CheckInChanges {
    const { added: unknown, replaced } = mergeByKey(
        "MoodEntry",
        stored.MoodEntry,
        records.MoodEntry,
        (ours, theirs) => ENTITIES.MoodEntry.merge(ours, theirs, { hasNotes })
    );
    const nameOf = namesIn(stored, records);
    const theirIds = new Set(records.MoodEntry.map(({ id }) => id));
    const unpaired = {
        ours: new Set(stored.MoodEntry.filter(({ id }) => !theirIds.has(id))),
        theirs: new Set(unknown.filter(({ id }) => madeIds.has(id))),
    };
    const matches = matchRows(unpaired, nameOf);
    // One diary imported on two phones has other ids on each.
    const twins = pairOff(
        {
            ours: unpaired.ours,
            theirs: new Set(unknown.filter(({ id }) => !madeIds.has(id))),
        },
        momentNoteAndTags(nameOf),
        ({ ours }) => ours.intensity === null
    );
    const clashes = matchClashes(unpaired);
    const renamed = findRenamed(
        matches.filter(({ ours }) => isAsImported(ours)),
        nameOf
    );

    const rows = {
        filledIn: 0,
        clashing: clashes.length,
        replacing: 0,
        overruled: 0,
    };
    for (const { ours, theirs } of matches) {
        const full = fillIn({ ours, theirs: withIds(theirs, renamed) }, nameOf);
        const after = isAsImported(ours) ? full : ours;
        if (after !== ours) {
            replaced.push({ before: ours, after });
            rows.filledIn += 1;
        }
        if (
            after !== full ||
            after.mood !== theirs.mood ||
            !holdsNote(after.note, theirs.note)
        )
            rows.overruled += 1;
    }
    const replacements = onClash === "replace" ? clashes : [];
    for (const { ours, theirs } of replacements) {
        if (isEdited(ours)) {
            rows.overruled += 1;
            continue;
        }
        const after = { ...withIds(theirs, renamed), id: ours.id };
        replaced.push({ before: ours, after });
        rows.replacing += 1;
    }

    const settled = new Set(
        [...matches, ...twins, ...replacements].map(pair => pair.theirs)
    );
    const added = unknown
        .filter(each => !settled.has(each))
        .map(each => withIds(each, renamed));
    const present = records.MoodEntry.length - added.length - replaced.length;
    return { added, replaced, present, rows };
}
