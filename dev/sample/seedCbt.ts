import { insertMany } from "@/database/insertMany";
import { cbtProgress, sleepNights } from "@/database/schema/records";
import { sessionOf } from "@/domain/cbt/content/catalogue";
import { blankNight } from "@/domain/cbt/sleep/night";
import { standingRecord } from "@/domain/cbt/standing";
import { addDays, toInstant } from "@/domain/dates/localDate";
import { timeBefore } from "@/domain/dates/minutes";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import type { SleepNight } from "@/domain/entities/sleepNight";
import {
    RECENT_ATTEMPTS,
    type SampleAttempt,
    THOUGHT_RECORDS,
} from "./cbtAnswers";
import type { Sample, SampleDay, Seeder } from "./sample";

export function attemptRecord(
    { daysAgo, leftAt, ...work }: SampleAttempt,
    attempt: number,
    { today, random }: Sample
): CbtProgress {
    const localDate = addDays(today, -daysAgo);
    const updatedAt = toInstant(localDate, "20:15").toISOString();
    return {
        ...work,
        id: random.id(),
        attempt,
        stepIndex: leftAt ?? sessionOf(work).steps.length,
        status: leftAt ? "in_progress" : "completed",
        localDate,
        localTime: "20:15",
        completedAt: leftAt ? null : updatedAt,
        updatedAt,
        snapshot:
            work.programId === "insomnia" ? { sleepChangesSafe: true } : null,
    };
}

/** Two in a short sample, and one a week through a sample of years. */
function thoughtRecords(sample: Sample): CbtProgress[] {
    const weeks = Math.floor(sample.days.length / 7);
    const count = weeks < 52 ? 2 : weeks;
    return Array.from({ length: count }, (_, weeksAgo) =>
        attemptRecord(
            {
                programId: "stress",
                sessionId: "weigh-a-thought",
                daysAgo: 1 + 7 * weeksAgo,
                answers:
                    THOUGHT_RECORDS[weeksAgo % THOUGHT_RECORDS.length] ?? {},
            },
            count - weeksAgo,
            sample
        )
    );
}

function nightRecord(
    { date, sleepMinutes }: SampleDay,
    { random }: Sample
): SleepNight {
    const minutesToFallAsleep = random.pick([15, 30, 45, 60]);
    const minutesAwake = random.pick([0, 15, 30, 60]);
    const asleep = Math.round(sleepMinutes / 15) * 15;
    const finalWaking = random.pick(["06:30", "06:45", "07:00"]);
    const lightsOut = timeBefore(
        finalWaking,
        asleep + minutesToFallAsleep + minutesAwake
    );
    return {
        ...blankNight(date),
        intoBed: timeBefore(lightsOut, 15),
        lightsOut,
        minutesToFallAsleep,
        minutesAwake,
        finalWaking,
        outOfBed: "07:00",
        sleepiness: random.pick(["alert", "a-little-sleepy"]),
        updatedAt: toInstant(date, "07:30").toISOString(),
    };
}

export const seedCbt: Seeder = async (tx, sample) => {
    const { days, today } = sample;
    await insertMany(tx, cbtProgress, [
        ...RECENT_ATTEMPTS.map(attempt => attemptRecord(attempt, 1, sample)),
        ...thoughtRecords(sample),
        standingRecord(
            "insomnia",
            { sleepConditions: ["none"], risingTime: "07:00" },
            toInstant(addDays(today, -10), "20:15")
        ),
    ]);
    const diaryDays = days.slice(-Math.max(10, Math.floor(days.length / 12)));
    await insertMany(
        tx,
        sleepNights,
        diaryDays.map(day => nightRecord(day, sample))
    );
};
