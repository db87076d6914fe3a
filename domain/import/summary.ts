import type { LeftOut } from "@/domain/archive/format";
import { spanOf } from "@/domain/dates/calendar";
import type { DateRange } from "@/domain/dates/localDate";
import type { ActivityTag } from "@/domain/entities/activityTag";
import { ENTITIES } from "@/domain/entities/entities";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { sumOf } from "@/domain/lists/sumOf";
import { type MoodMix, moodMixOf } from "@/domain/mood/moodMix";
import { streakOn } from "@/domain/streak/streak";
import {
    COUNTED_NAMES,
    IMPORTED_NAMES,
    type ImportedName,
} from "./importedEntities";
import type { Incoming } from "./incoming";
import { countAdded, type ImportPlan, type RowCounts } from "./merge/changes";
import type { Skipped } from "./skipped";

const SAMPLES = 3;

export type Sample = MoodEntry & { tags: ActivityTag[] };

type CheckInFigures = {
    distinctDays: number;
    span: DateRange | null;
    longestStreak: number;
    moodMix: MoodMix;
};

/** What an import will do, or has done. */
export type ImportSummary = {
    added: Record<ImportedName, number>;
    /** Of the check-ins that are added. */
    figures: CheckInFigures;
    /** The latest few of them. */
    samples: Sample[];
    /** Records that give way to a newer edit. */
    updated: number;
    rows: RowCounts;
    alreadyPresent: number;
    changesAnything: boolean;
    skipped: Skipped[];
    leftOut?: LeftOut;
};

export function figuresOf(checkIns: readonly MoodEntry[]): CheckInFigures {
    const days = [...new Set(checkIns.map(each => each.localDate))].sort();
    const span = spanOf(days);
    return {
        distinctDays: days.length,
        span,
        longestStreak: span ? streakOn(days, span.to).best : 0,
        moodMix: moodMixOf(checkIns.map(each => each.moodScore)),
    };
}

function samplesOf(
    checkIns: readonly MoodEntry[],
    tags: readonly ActivityTag[]
): Sample[] {
    const moment = (each: MoodEntry) => each.localDate + (each.localTime ?? "");
    return [...checkIns]
        .sort((a, b) => (moment(a) < moment(b) ? 1 : -1))
        .slice(0, SAMPLES)
        .map(checkIn => ({
            ...checkIn,
            tags: tags.filter(({ id }) => checkIn.tagIds.includes(id)),
        }));
}

export function summarise(
    plan: ImportPlan,
    rows: RowCounts,
    ourTags: readonly ActivityTag[],
    { skipped, leftOut }: Incoming
): ImportSummary {
    const counted = COUNTED_NAMES.map(name => plan[name]);
    const joined = (name: ImportedName) =>
        ENTITIES[name].mergesByAdding ? plan[name].replaced.length : 0;
    const removed = <Name extends ImportedName>(name: Name) =>
        plan[name].added.filter(each => ENTITIES[name].isRemoved?.(each))
            .length;
    const added = IMPORTED_NAMES.map(name => [
        name,
        countAdded(plan[name]) + joined(name) - removed(name),
    ]);
    return {
        added: Object.fromEntries(added),
        figures: figuresOf(plan.MoodEntry.added),
        samples: samplesOf(plan.MoodEntry.added, [
            ...ourTags,
            ...plan.ActivityTag.added,
        ]),
        updated:
            sumOf(
                COUNTED_NAMES,
                name => plan[name].replaced.length - joined(name)
            ) -
            rows.filledIn -
            rows.replacing,
        rows,
        alreadyPresent: sumOf(counted, each => each.present),
        changesAnything: Object.values(plan).some(
            each => countAdded(each) + each.replaced.length > 0
        ),
        skipped,
        leftOut,
    };
}
