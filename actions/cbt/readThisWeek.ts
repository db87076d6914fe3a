import type { Queries } from "@/database/database";
import {
    findLastFinished,
    hasDozedOffSince,
    readStandingAnswers,
} from "@/database/repositories/cbtProgress";
import { answerTo } from "@/domain/cbt/answers";
import { findSession } from "@/domain/cbt/content/catalogue";
import { areSleepChangesSafe } from "@/domain/cbt/flow";
import type { SleepWindow } from "@/domain/cbt/sleep/sleepWindow";
import { recapOf } from "@/domain/cbt/worksheet";
import { readWorksheet } from "./readWorksheet";

/** What the user chose to practise in the session that they finished last. */
export async function readPractice(
    db: Queries,
    programId: string
): Promise<string | null> {
    const attempt = await findLastFinished(db, programId);
    if (!attempt || !findSession(attempt)) return null;
    return recapOf(await readWorksheet(db, attempt)).practice;
}

/** The window that the user took on, for as long as their safety answers and diary allow it. */
export async function readSleepWindow(
    db: Queries
): Promise<SleepWindow | null> {
    const answers = await readStandingAnswers(db, "insomnia");
    if (!areSleepChangesSafe(answers)) return null;
    const window = answerTo(
        { id: "sleepWindow", kind: "sleepWindow" },
        answers
    );
    if (!window || (await hasDozedOffSince(db, window.since))) return null;
    return window;
}
