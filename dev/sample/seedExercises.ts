import { insertMany } from "@/database/insertMany";
import { cbtProgress } from "@/database/schema/records";
import type { Answers } from "@/domain/cbt/answers";
import { type ExerciseId, exerciseKey } from "@/domain/cbt/content/exercises";
import type { Sample, Seeder } from "./sample";
import { attemptRecord } from "./seedCbt";

const THOUGHTS: Answers[] = [
    {
        situation: "The presentation is at ten tomorrow.",
        thought: "I'll freeze when they ask about the numbers.",
        emotion: "Anxious",
        emotionBefore: 80,
        traps: ["fortune-telling", "catastrophising"],
        evidenceFor: "I went blank once, in my first year.",
        evidenceAgainst: "I have given a dozen since, and I built this table.",
        balancedThought: "I may stumble, and I can say that I'll check.",
        emotionAfter: 50,
    },
    {
        situation: "Forgot to book the dentist, again.",
        thought: "I'm dropping everything.",
        emotion: "Guilty",
        emotionBefore: 70,
        traps: ["overgeneralising", "filtering"],
        evidenceFor: "That is two things this week.",
        evidenceAgainst: "The rent, the report and the shopping all got done.",
        balancedThought: "I dropped two things in a very full week.",
        emotionAfter: 40,
    },
];

const WORRIES: Answers[] = [
    {
        worry: "The boiler will give out before spring.",
        pullBefore: 60,
        canAct: ["later"],
        actionLater: "Book a service",
        actionTime: "Monday, at lunch",
        pullAfter: 25,
    },
    {
        worry: "What if the team is cut next year?",
        pullBefore: 75,
        canAct: ["no"],
        attention: "Making soup",
        pullAfter: 60,
    },
    { worry: "That my joke at dinner came out wrong.", pullBefore: 40 },
];

/** One every few days, from three days ago back to the sample's start. */
function attemptsAt(
    exercise: ExerciseId,
    answers: Answers[],
    daysApart: number,
    sample: Sample
) {
    const count = Math.floor(sample.days.length / daysApart);
    return Array.from({ length: count }, (_, age) =>
        attemptRecord(
            {
                ...exerciseKey(exercise),
                daysAgo: 3 + age * daysApart,
                answers: answers[age % answers.length] ?? {},
            },
            count - age,
            sample
        )
    );
}

export const seedExercises: Seeder = (tx, sample) =>
    insertMany(tx, cbtProgress, [
        ...attemptsAt("untangle", THOUGHTS, 13, sample),
        ...attemptsAt("worry-log", WORRIES, 9, sample),
    ]);
