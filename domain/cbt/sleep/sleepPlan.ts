import { type Answers, answerTo, isOnlyChoice } from "@/domain/cbt/answers";
import { NONE } from "@/domain/cbt/content/question";
import {
    lastDays,
    type LocalDate,
    MS_PER_MINUTE,
} from "@/domain/dates/localDate";
import { minutesBetween, timeBefore } from "@/domain/dates/minutes";
import { withValues } from "@/domain/entities/mergeRules";
import type {
    EndReason,
    SleepWindow,
    WindowHours,
} from "@/domain/entities/sleepWindow";
import { RECENT_DAYS } from "./diary";

export const SLEEP_PROGRAMME_ID = "insomnia";
export const LAST_SLEEP_SESSION_ID = "keep-the-gains";

/**
 * An answer that is undone within this time counts as a mistaken tap, and the
 * window that it ended comes back.
 */
const MINUTES_TO_CORRECT = 10;

/** Everything stored that decides what the insomnia programme may ask of the user. */
export type SleepFacts = {
    standing: Answers;
    /** The morning of the latest night that reports dozing off by day. */
    lastDozedOffOn: LocalDate | null;
    /** When the programme's last session was last finished. */
    programmeFinishedAt: string | null;
    /**
     * The window that was taken last, even if it has ended. No earlier one can be
     * in force.
     */
    latestWindow: SleepWindow | null;
};

export const NO_SLEEP_FACTS: SleepFacts = {
    standing: {},
    lastDozedOffOn: null,
    programmeFinishedAt: null,
    latestWindow: null,
};

export type SleepWarning = Extract<EndReason, "dozed-off" | "warning-sign">;

export type SleepPlan = {
    /** Whether getting up at night and a sleep window may be taught or offered. */
    areChangesSafe: boolean;
    /** What the user should take to a doctor. */
    warning: SleepWarning | null;
    /** The sleep window that is in force. */
    window: WindowHours | null;
};

/** Skipping the question counts as having a condition. */
const mayHaveCondition = (answers: Answers) =>
    !isOnlyChoice("sleepConditions", NONE, answers);

/** An answer that cannot be read counts as a warning sign. */
function hasWarningSign(answers: Answers): boolean {
    if (answers.sleepWarningSigns === undefined) return false;
    const question = { id: "sleepWarningSigns", kind: "choice" } as const;
    return !answerTo(question, answers)?.every(sign => sign === NONE);
}

/** The reasons to end a window that one attempt's own safety answers give. */
export function safetyReasonsIn(answers: Answers): EndReason[] {
    const reasons: EndReason[] = [];
    if ("sleepConditions" in answers && mayHaveCondition(answers))
        reasons.push("condition");
    if (hasWarningSign(answers)) reasons.push("warning-sign");
    return reasons;
}

/** Dozing off counts from two weeks before `day` onwards. */
function warningAsOf(day: LocalDate, facts: SleepFacts): SleepWarning | null {
    const { lastDozedOffOn, standing } = facts;
    if (lastDozedOffOn && lastDozedOffOn >= lastDays(RECENT_DAYS, day).from)
        return "dozed-off";
    return hasWarningSign(standing) ? "warning-sign" : null;
}

function reasonToEnd(window: SleepWindow, facts: SleepFacts): EndReason | null {
    if (mayHaveCondition(facts.standing)) return "condition";
    const { programmeFinishedAt } = facts;
    const isOver =
        programmeFinishedAt !== null && programmeFinishedAt >= window.createdAt;
    return isOver ? "programme-finished" : warningAsOf(window.since, facts);
}

/** A window keeps its length, and is counted back from the latest rising time. */
function hoursOf(window: SleepWindow, { standing }: SleepFacts): WindowHours {
    const length = minutesBetween(window.bedtime, window.risingTime);
    const risingTime = risingTimeIn(standing) ?? window.risingTime;
    const bedtime = timeBefore(risingTime, length);
    return { bedtime, risingTime, since: window.since };
}

export function risingTimeIn(standing: Answers) {
    return answerTo({ id: "risingTime", kind: "time" }, standing);
}

/**
 * Decides what is safe today, and which sleep window is in force. Every screen uses
 * this.
 */
export function sleepPlanOf(facts: SleepFacts, today: LocalDate): SleepPlan {
    const { latestWindow: window } = facts;
    const warning = warningAsOf(today, facts);
    const areChangesSafe = !warning && !mayHaveCondition(facts.standing);
    const stands =
        areChangesSafe &&
        window &&
        !window.endReason &&
        !reasonToEnd(window, facts);
    return {
        areChangesSafe,
        warning,
        window: stands ? hoursOf(window, facts) : null,
    };
}

/** What a change does to the sleep window that cannot be told from the sleep facts alone. */
export type WindowEffect = {
    /** The user chose to end it. */
    ends?: EndReason;
    /** Reasons to end the window that the user has just undone. */
    takesBack?: EndReason[];
};

/**
 * The window as it must now be stored: ended, moved or restored. An ending is
 * stored so that the window stays ended after its cause has passed. It returns the
 * same object when nothing has changed.
 */
export function settleWindow(
    window: SleepWindow,
    facts: SleepFacts,
    now: string,
    { ends, takesBack = [] }: WindowEffect = {}
): SleepWindow {
    if (window.endReason) {
        const elapsed = Date.parse(now) - Date.parse(window.endedAt ?? "");
        const wasSlip =
            takesBack.includes(window.endReason) &&
            Math.abs(elapsed) <= MINUTES_TO_CORRECT * MS_PER_MINUTE;
        if (!wasSlip) return window;
    }
    const endReason = reasonToEnd(window, facts) ?? ends;
    const settled = withValues<SleepWindow>(
        window,
        endReason
            ? { endReason, endedAt: window.endedAt ?? now }
            : { endReason: null, endedAt: null, ...hoursOf(window, facts) }
    );
    return settled === window ? window : { ...settled, updatedAt: now };
}
