import type { MoodEntry } from "@/domain/entities/moodEntry";

/** A stored check-in and one from the file. */
export type Pair = { ours: MoodEntry; theirs: MoodEntry };

/** The check-ins on each side that have no partner yet. */
export type Unpaired = { ours: Set<MoodEntry>; theirs: Set<MoodEntry> };

/**
 * Returns the same key for check-ins that are alike, or null for one that must not
 * be paired.
 */
export type Likeness = (checkIn: MoodEntry) => string | null;

/** This keeps a file with thousands of rows on one day quick. */
const MOST_PARTNERS_TRIED = 50;

/** Takes out each pair that is alike and fits, the earliest with the earliest. */
export function pairOff(
    unpaired: Unpaired,
    by: Likeness,
    fits: (pair: Pair) => boolean = () => true
): Pair[] {
    if (unpaired.ours.size === 0 || unpaired.theirs.size === 0) return [];
    const waiting = new Map<string | null, MoodEntry[]>();
    for (const checkIn of [...unpaired.ours].reverse()) {
        const key = by(checkIn);
        const alike = waiting.get(key) ?? [];
        alike.push(checkIn);
        if (key !== null) waiting.set(key, alike);
    }
    const pairs: Pair[] = [];
    for (const theirs of unpaired.theirs) {
        const alike = waiting.get(by(theirs)) ?? [];
        const ours = alike
            .slice(-MOST_PARTNERS_TRIED)
            .reverse()
            .find(each => fits({ ours: each, theirs }));
        if (!ours) continue;
        alike.splice(alike.lastIndexOf(ours), 1);
        unpaired.ours.delete(ours);
        unpaired.theirs.delete(theirs);
        pairs.push({ ours, theirs });
    }
    return pairs;
}
