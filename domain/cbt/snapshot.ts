import type { CbtProgress, Snapshot } from "@/domain/entities/cbtProgress";
import type { Answers } from "./answers";
import { questionsIn } from "./content/catalogue";
import type { Session } from "./content/programme";
import { answersOnPath } from "./flow";
import { compareWeeks } from "./sleep/diary";
import type { Night } from "./sleep/night";
import { SLEEP_PROGRAMME_ID, type SleepPlan } from "./sleep/sleepPlan";
import type { Worksheet } from "./worksheet";

export const comparesWeeks = (session: Session) =>
    session.steps.some(step => step.sleep === "comparison");

/** The ratings from other sessions that this session compares its own with. */
function earlierRatingsFor({ session, earlier }: Worksheet) {
    const ratings: NonNullable<Snapshot["earlierRatings"]> = {};
    for (const question of questionsIn(session.steps)) {
        if (question.kind !== "rating") continue;
        const [sessionId, questionId] = question.before?.split(".") ?? [];
        if (!sessionId || !questionId) continue;
        const rating = earlier[sessionId]?.[questionId];
        if (typeof rating === "number")
            (ratings[sessionId] ??= {})[questionId] = rating;
    }
    return ratings;
}

/** What a review of this worksheet needs from outside it. Null if it needs nothing. */
export function snapshotOf(sheet: Worksheet, diary: Night[]): Snapshot | null {
    const earlierRatings = earlierRatingsFor(sheet);
    const sleepWeeks = compareWeeks(diary);
    const snapshot = {
        ...(Object.keys(earlierRatings).length > 0 && { earlierRatings }),
        ...(sheet.programme.id === SLEEP_PROGRAMME_ID && {
            sleepChangesSafe: sheet.sleep.areChangesSafe,
        }),
        ...(sleepWeeks && { sleepWeeks }),
    };
    return Object.keys(snapshot).length > 0 ? snapshot : null;
}

const sleepAsItStood = (today: SleepPlan, snapshot: Snapshot | null) => ({
    ...today,
    areChangesSafe: snapshot?.sleepChangesSafe ?? today.areChangesSafe,
});

/** The worksheet as it stood when the snapshot was taken, whatever has been redone since. */
export function withSnapshot(
    sheet: Worksheet,
    snapshot: Snapshot | null
): Worksheet {
    return {
        ...sheet,
        earlier: snapshot?.earlierRatings ?? {},
        sleep: sleepAsItStood(sheet.sleep, snapshot),
    };
}

/**
 * The answers of an attempt that may be quoted or practised today: those on
 * the path that it took, without any that have been ruled out since.
 */
export function answersStillValid(
    { answers, snapshot }: CbtProgress,
    session: Session,
    sleep: SleepPlan
): Answers {
    const held = answersOnPath({ session, answers, sleep });
    const then = sleepAsItStood(sleep, snapshot);
    return then.areChangesSafe === sleep.areChangesSafe
        ? held
        : answersOnPath({ session, answers: held, sleep: then });
}
