import { describeAmount } from "@/domain/amounts/amountWording";
import { dailyValuesOf } from "@/domain/amounts/dailyAmounts";
import { answerTo } from "@/domain/cbt/answers";
import {
    programmeOf,
    questionsIn,
    sessionOf,
} from "@/domain/cbt/content/catalogue";
import { isExercise } from "@/domain/cbt/content/exercises";
import { titleOf } from "@/domain/cbt/exerciseWording";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Amount } from "@/domain/entities/amount";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import {
    HEALTH_VALUES,
    type HealthDaily,
    type HealthValue,
} from "@/domain/entities/healthDaily";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { HEALTH_WORDING } from "@/domain/health/healthWording";
import { excerpt } from "@/domain/text/clip";
import { capitalise, countOf } from "@/domain/text/wording";
import type { ConversationDay } from "./conversationDays";

const AFTER_HEALTH_VALUE: Record<HealthValue, string> = {
    steps: "",
    sleepMinutes: " asleep",
    restingHr: " at rest",
};

const LONGEST_ANSWER = 80;

type Day = {
    date: LocalDate;
    checkIns: MoodEntry[];
    amounts: Amount[];
    health: HealthDaily | undefined;
};

/** "6½ hours slept", "3 coffees", "4,210 steps". What was not recorded is left out. */
export function describeDayValues({
    date,
    checkIns,
    amounts,
    health,
}: Day): string[] {
    return [
        ...amounts.flatMap(amount => {
            const value = dailyValuesOf(amount, checkIns).get(date);
            return value === undefined ? [] : describeAmount(amount, value);
        }),
        ...HEALTH_VALUES.flatMap(name => {
            const value = health?.[name] ?? null;
            return value === null
                ? []
                : HEALTH_WORDING[name].format(value) + AFTER_HEALTH_VALUE[name];
        }),
    ];
}

/** "40 seconds" or "3 minutes". */
export function describeDuration(seconds: number): string {
    return seconds < 60
        ? countOf(seconds, "second")
        : countOf(Math.round(seconds / 60), "minute");
}

export function describeMessages({
    messageCount,
    isContinued,
}: ConversationDay): string {
    return countOf(messageCount, isContinued ? "more message" : "message");
}

function shortAnswer({ answers }: CbtProgress, questionId: string): string {
    const answer = answers[questionId];
    return typeof answer === "string" ? excerpt(answer, LONGEST_ANSWER) : "";
}

/** "Dread went from 80 to 45", for each rating that was taken twice in this attempt. */
function describeShifts(attempt: CbtProgress): string[] {
    const ratings = questionsIn(sessionOf(attempt).steps).filter(
        question => question.kind === "rating"
    );
    return ratings.flatMap(rating => {
        const first = ratings.find(({ id }) => id === rating.before);
        const before = first && answerTo(first, attempt.answers);
        const after = answerTo(rating, attempt.answers);
        if (before === undefined || after === undefined) return [];
        const emotion =
            rating.before === "emotionBefore"
                ? shortAnswer(attempt, "emotion")
                : "";
        const subject =
            capitalise(emotion) || (rating.measures ?? rating.label);
        return `${subject} went from ${before} to ${after}`;
    });
}

function describeExercise(attempt: CbtProgress) {
    const { title: name } = sessionOf(attempt);
    const [shift = name] = describeShifts(attempt);
    return {
        title: titleOf(attempt),
        detail:
            attempt.status === "completed" ? shift : `${name} · not finished`,
    };
}

/**
 * An attempt's title is its session's, or the thought that the user examined in it.
 * A thought that shows risk is never examined, so it never becomes a title.
 */
export function describeAttempt(attempt: CbtProgress) {
    if (isExercise(attempt)) return describeExercise(attempt);
    const { title } = sessionOf(attempt);
    const programme = `${programmeOf(attempt.programId).title} programme`;
    if (attempt.status !== "completed")
        return { title, detail: `${programme} · not finished` };
    const [shift] = describeShifts(attempt);
    const thought = shift && shortAnswer(attempt, "thought");
    return {
        title: thought ? `“${thought}”` : title,
        detail: shift ?? programme,
    };
}
