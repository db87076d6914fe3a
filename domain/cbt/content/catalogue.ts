import anxiety from "@/data/cbt/anxiety.json";
import burnout from "@/data/cbt/burnout.json";
import exercises from "@/data/cbt/exercises.json";
import insomnia from "@/data/cbt/insomnia.json";
import stress from "@/data/cbt/stress.json";
import { once } from "@/domain/work/once";
import { EXERCISES_ID } from "./exercises";
import {
    type Collection,
    exercisesSchema,
    type Programme,
    programmeSchema,
    type Session,
    type SessionKey,
    type Step,
} from "./programme";
import type { Question } from "./question";

let programmes: Programme[] | undefined;

/** Checked on first use, so that launch does not pay for it. */
export function listProgrammes(): Programme[] {
    programmes ??= [stress, burnout, anxiety, insomnia].map(content =>
        programmeSchema.parse(content)
    );
    return programmes;
}

export function findProgramme(programId: string): Programme | undefined {
    return listProgrammes().find(({ id }) => id === programId);
}

export function programmeOf(programId: string): Programme {
    const programme = findProgramme(programId);
    if (!programme) throw new Error(`No programme is called ${programId}`);
    return programme;
}

const checkedExercises = once(() => exercisesSchema.parse(exercises));

export function findCollection(programId: string): Collection | undefined {
    return programId === EXERCISES_ID
        ? checkedExercises()
        : findProgramme(programId);
}

export function collectionOf(programId: string): Collection {
    return findCollection(programId) ?? programmeOf(programId);
}

/** An imported record can name a session that this release does not have. */
export function findSession(key: SessionKey): Session | undefined {
    return findCollection(key.programId)?.sessions.find(
        ({ id }) => id === key.sessionId
    );
}

export function sessionOf(key: SessionKey): Session {
    const session = findSession(key);
    if (!session) throw new Error(`No session is called ${key.sessionId}`);
    return session;
}

export function questionsIn(steps: Step[]): Question[] {
    return steps.flatMap(step => step.questions);
}
