// Format 1 kept diary nights as CBT attempts, and the sleep window as one of
// the standing answers. The database migration and older files both convert here.
import { pickAnswers } from "@/domain/cbt/answers";
import { comparedDays, compareWeeks } from "@/domain/cbt/sleep/diary";
import { blankNight, isBlankNight } from "@/domain/cbt/sleep/night";
import {
    NO_SLEEP_FACTS,
    settleWindow,
    type SleepFacts,
    sleepPlanOf,
} from "@/domain/cbt/sleep/sleepPlan";
import { isInPossibleYear } from "@/domain/dates/calendar";
import { addDays, isWithin } from "@/domain/dates/localDate";
import {
    type CbtProgress,
    cbtProgressSchema,
    type Snapshot,
} from "@/domain/entities/cbtProgress";
import { ratingField } from "@/domain/entities/fields";
import { editOrder } from "@/domain/entities/mergeRules";
import {
    type SleepNight,
    sleepNightSchema,
} from "@/domain/entities/sleepNight";
import {
    type EndReason,
    type SleepWindow,
    sleepWindowSchema,
    windowHoursSchema,
} from "@/domain/entities/sleepWindow";

const oldRecordSchema = cbtProgressSchema.omit({
    snapshot: true,
    localTime: true,
});

export type OldCbtRecord = Omit<CbtProgress, "snapshot" | "localTime">;

const isAt = (record: OldCbtRecord, programId: string, sessionId: string) =>
    record.programId === programId && record.sessionId === sessionId;
const isNight = (record: OldCbtRecord) =>
    isAt(record, "insomnia", "sleep-diary");
const isStanding = ({ id }: OldCbtRecord) => id === "insomnia-standing-answers";
const isFinished = ({ status }: OldCbtRecord) => status === "completed";

/** A part that cannot be read is blank, as it was on screen. */
function toNight({ localDate, answers, updatedAt }: OldCbtRecord): SleepNight {
    const readable = Object.entries(sleepNightSchema.shape)
        .filter(([part, schema]) => schema.safeParse(answers[part]).success)
        .map(([part]) => [part, answers[part]]);
    return {
        ...blankNight(localDate),
        ...Object.fromEntries(readable),
        localDate,
        updatedAt,
    };
}

/** Its id follows from its hours, so that a phone and its old backups agree on it. */
function windowIn({ answers, updatedAt }: OldCbtRecord) {
    const { data: hours } = windowHoursSchema.safeParse(answers.sleepWindow);
    if (!hours) return undefined;
    const dayEndedEverywhere = `${addDays(hours.since, 1)}T12:00:00.000Z`;
    const createdAt =
        updatedAt < dayEndedEverywhere ? updatedAt : dayEndedEverywhere;
    return sleepWindowSchema.safeParse({
        id: `${hours.since}-${hours.bedtime}-${hours.risingTime}`,
        ...hours,
        createdAt,
        endedAt: null,
        endReason: null,
        updatedAt: createdAt,
    }).data;
}

/** An attempt holds a copy of each standing answer that its session asks for. */
function factsAfter(facts: SleepFacts, record: OldCbtRecord): SleepFacts {
    const { answers, localDate, completedAt } = record;
    if (isNight(record)) {
        const isLatest = localDate > (facts.lastDozedOffOn ?? "");
        return answers.sleepiness === "dozed-off" && isLatest
            ? { ...facts, lastDozedOffOn: localDate }
            : facts;
    }
    const endsProgramme = record.sessionId === "keep-the-gains" && completedAt;
    return {
        ...facts,
        standing: { ...facts.standing, ...answers },
        ...(endsProgramme && { programmeFinishedAt: completedAt }),
    };
}

/**
 * Goes through the insomnia programme's records in the order of their last
 * edits. That finds every window with its ending, and the path of each attempt.
 */
function replaySleepProgramme(history: OldCbtRecord[]) {
    const standing = history.find(isStanding);
    const windows = new Map<string, SleepWindow>();
    const wereChangesSafe = new Map<string, boolean>();
    // The attempt that first gave this answer may have been deleted.
    const sleepConditions = standing?.answers.sleepConditions;
    let facts: SleepFacts = {
        ...NO_SLEEP_FACTS,
        standing: { sleepConditions },
    };

    function settleAll(at: string, ends?: EndReason) {
        for (const [id, window] of windows)
            windows.set(id, settleWindow(window, facts, at, { ends }));
    }

    for (const record of history) {
        const { id, answers, localDate, updatedAt } = record;
        facts = factsAfter(facts, record);
        // In format 1 the diary had no say in a session's path.
        const plan = sleepPlanOf({ ...facts, lastDozedOffOn: null }, localDate);
        wereChangesSafe.set(id, plan.areChangesSafe);

        const window = windowIn(record);
        if (window && !windows.has(window.id)) {
            settleAll(window.createdAt, "replaced");
            windows.set(window.id, window);
        }
        const keepsUsualHours = [answers.practice].flat().includes("ask-first");
        settleAll(updatedAt, keepsUsualHours ? "usual-hours" : undefined);
    }

    // An export of some dates can lack the standing answers, and then does not show
    // which window was in force.
    if (!standing) return { windows: [], wereChangesSafe };
    // In format 1, only a warning sign removed a window from the standing answers.
    // So that is why it ended, even if no attempt still shows the sign.
    if (!windowIn(standing)) settleAll(standing.updatedAt, "warning-sign");
    return { windows: [...windows.values()], wereChangesSafe };
}

/** Burnout's last session was shown beside its first, as that stood at the time. */
function burnoutSnapshot(
    record: OldCbtRecord,
    history: OldCbtRecord[]
): Snapshot | null {
    const firstSessions = history
        .slice(0, history.indexOf(record))
        .filter(each => isAt(each, "burnout", "running-on-empty"));
    const first = firstSessions.filter(isFinished).at(-1) ?? firstSessions[0];
    if (!first) return null;
    const ratings = ["exhaustion", "distance", "ineffective"]
        .map(id => [id, ratingField.safeParse(first.answers[id]).data])
        .filter(([, rating]) => rating !== undefined);
    return {
        earlierRatings: { [first.sessionId]: Object.fromEntries(ratings) },
    };
}

export function cbtFromFormat1(records: OldCbtRecord[]) {
    const history = [...records].sort((a, b) => editOrder(b, a));
    const nightsByMorning = new Map(
        history.filter(isNight).map(each => [each.localDate, toNight(each)])
    );
    const nights = [...nightsByMorning.values()]
        .filter(night => !isBlankNight(night))
        .sort((a, b) => (a.localDate < b.localDate ? -1 : 1));
    const { windows, wereChangesSafe } = replaySleepProgramme(
        history.filter(({ programId }) => programId === "insomnia")
    );

    function snapshotOf(record: OldCbtRecord): Snapshot | null {
        if (!isFinished(record)) return null;
        if (isAt(record, "burnout", "what-must-change"))
            return burnoutSnapshot(record, history);
        if (record.programId !== "insomnia") return null;
        const days = comparedDays(record.localDate);
        const sleepWeeks =
            record.sessionId === "keep-the-gains" &&
            compareWeeks(nights.filter(each => isWithin(each.localDate, days)));
        return {
            sleepChangesSafe: wereChangesSafe.get(record.id),
            ...(sleepWeeks && { sleepWeeks }),
        };
    }

    const toAttempt = (record: OldCbtRecord): CbtProgress => ({
        ...record,
        answers: isStanding(record)
            ? pickAnswers(record.answers, id => id !== "sleepWindow")
            : record.answers,
        snapshot: snapshotOf(record),
        localTime: null,
    });

    return {
        CbtProgress: records.filter(each => !isNight(each)).map(toAttempt),
        SleepNight: nights,
        SleepWindow: windows,
    };
}

/** The upgrade step for a file. A damaged record stays in its list, to be reported later. */
export function upgradeCbtRecords(file: Record<string, unknown>): void {
    if (!Array.isArray(file.CbtProgress)) return;
    const records: OldCbtRecord[] = [];
    const damaged: unknown[] = [];
    for (const raw of file.CbtProgress) {
        const { data } = oldRecordSchema.safeParse(raw);
        if (data && isInPossibleYear(data.localDate)) records.push(data);
        else damaged.push(raw);
    }
    const converted = cbtFromFormat1(records);
    Object.assign(file, converted, {
        CbtProgress: [...converted.CbtProgress, ...damaged],
    });
}
