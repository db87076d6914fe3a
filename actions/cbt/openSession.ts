import type { Context } from "@/actions/context";
import { findUnfinishedAttempt } from "@/database/repositories/cbtProgress";
import type { SessionKey } from "@/domain/cbt/content/programme";
import type { SleepFacts } from "@/domain/cbt/sleep/sleepPlan";
import { openingAnswers } from "@/domain/cbt/standing";
import type { Worksheet } from "@/domain/cbt/worksheet";
import { toLocalDate } from "@/domain/dates/localDate";
import { readWorksheet } from "./readWorksheet";
import { readSleepFacts } from "./sleepFacts";

export type OpenedSession = {
    id: string;
    stepIndex: number;
    sheet: Worksheet;
    sleepFacts: SleepFacts;
};

/** The attempt under way, or a new one. Merely opening stores nothing. */
export async function openSession(
    { db, ids, clock }: Context<"ids" | "clock">,
    key: SessionKey
): Promise<OpenedSession> {
    const attempt = (await findUnfinishedAttempt(db, key)) ?? {
        ...key,
        id: ids.next(),
        stepIndex: 0,
        answers: {},
    };
    const sheet = await readWorksheet(db, attempt, toLocalDate(clock.now()));
    const { session, answers, standing } = sheet;
    return {
        id: attempt.id,
        stepIndex: attempt.stepIndex,
        sheet: {
            ...sheet,
            answers: openingAnswers(session, answers, standing),
        },
        sleepFacts: await readSleepFacts(db, key.programId),
    };
}
