import { colors } from "@/constants/colors";
import type { PracticeProgress } from "@/domain/cbt/weeksPractice";
import { MS_PER_MINUTE } from "@/domain/dates/localDate";
import { countOf } from "@/domain/text/wording";
import type { Offer, SuggestionRule } from "./suggestion";

/** Long enough to be seen on coming back to Home. Then it makes way. */
const TICK_LASTS_MS = 30 * MS_PER_MINUTE;

const OPENS: Record<PracticeProgress["tool"], Offer["opens"]> = {
    breathing: ["Breathing", { kind: "coherent", minutes: 3 }],
    grounding: ["Grounding"],
    untangle: ["Untangle"],
    "worry-log": ["WorryLog"],
    "sleep-diary": ["SleepDiary"],
    "check-in-note": ["CheckIn"],
};

const TO_DO = {
    icon: "sprout",
    color: colors.mint,
    title: "This week's practice",
} as const;

function describeTick({ times, count }: PracticeProgress) {
    if (times === null)
        return {
            title: "Today's practice is done",
            detail: `${countOf(count, "day")} so far this week`,
        };
    return {
        title: `${count < times ? "Today's" : "This week's"} practice is done`,
        detail: `${count} of ${times} this week`,
    };
}

/** The practice that was chosen in the latest CBT session. All share a kind, so one dismissal covers them. */
export const PRACTICE_RULES: readonly SuggestionRule[] = [
    {
        kind: "practice",
        // The app cannot see it being done.
        onceOpened: "doneToday",
        offers: ({ practice }) =>
            practice && !practice.progress
                ? {
                      ...TO_DO,
                      occasion: practice.attemptId,
                      detail: practice.words,
                      opens: ["Programme", { programId: practice.programId }],
                  }
                : null,
    },
    {
        kind: "practice",
        offers({ practice, past, now, today }) {
            if (!practice?.progress) return null;
            const { attemptId, programId, words, progress } = practice;
            const { tool, times, count, doneAt } = progress;
            if (past.practice?.answered?.includes(attemptId)) return null;
            if (doneAt) {
                const age = Math.abs(now.getTime() - Date.parse(doneAt));
                if (age > TICK_LASTS_MS) return null;
                return {
                    ...describeTick(progress),
                    occasion: `${attemptId} ticked on ${today}`,
                    icon: "check-bold",
                    color: colors.mint,
                    opens: ["Programme", { programId }],
                };
            }
            if (count === times) return null;
            return {
                ...TO_DO,
                occasion: attemptId,
                detail:
                    times && count
                        ? `${words} · ${count} of ${times} done`
                        : words,
                opens: OPENS[tool],
            };
        },
    },
];
