import { withValues } from "@/domain/entities/mergeRules";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { firstSpellings } from "@/domain/text/names";
import type { NameOf } from "./namesakes";
import type { Pair } from "./pairOff";

const linesOf = (note: string | null) =>
    (note ?? "").split("\n").flatMap(line => line.trim() || []);

/** Whether `note` has every line of `part`. A note made of several columns has their headings in front. */
export function holdsNote(note: string | null, part: string | null): boolean {
    if (note === part) return true;
    const text = `\n${linesOf(note).join("\n")}\n`;
    return linesOf(part).every(
        line => text.includes(`\n${line}\n`) || text.includes(`: ${line}\n`)
    );
}

function missingFrom(ours: string[], theirs: string[], keyOf: NameOf) {
    const known = new Set(ours.map(each => keyOf(each)));
    return theirs.filter(each => !known.has(keyOf(each)));
}

function withMissing(ours: string[], theirs: string[], keyOf: NameOf) {
    const missing = missingFrom(ours, theirs, keyOf);
    return missing.length > 0 ? [...ours, ...missing] : ours;
}

/** Our check-in with whatever only theirs has. It is ours itself if nothing is missing. */
export function fillIn({ ours, theirs }: Pair, nameOf: NameOf): MoodEntry {
    const missingIds = missingFrom(
        Object.keys(ours.amounts),
        Object.keys(theirs.amounts),
        nameOf
    );
    const missingAmounts = Object.entries(theirs.amounts).filter(([id]) =>
        missingIds.includes(id)
    );
    const isTheirNoteFuller =
        !holdsNote(ours.note, theirs.note) && holdsNote(theirs.note, ours.note);
    return withValues(ours, {
        localTime: ours.localTime ?? theirs.localTime,
        intensity: ours.intensity ?? theirs.intensity,
        note: isTheirNoteFuller ? theirs.note : ours.note,
        tagIds: withMissing(ours.tagIds, theirs.tagIds, nameOf),
        feelings: withMissing(ours.feelings, theirs.feelings, firstSpellings()),
        amounts:
            missingAmounts.length > 0
                ? { ...ours.amounts, ...Object.fromEntries(missingAmounts) }
                : ours.amounts,
    });
}
