import type { Queries } from "../../database/database";
import {
    findLatestAttempt,
    readStandingAnswers,
} from "../../database/repositories/cbtProgress";
import type { Answers } from "../../domain/cbt/answers";
import { programmeOf, sessionOf } from "../../domain/cbt/content/catalogue";
import type { SessionKey } from "../../domain/cbt/content/programme";
import type { Worksheet } from "../../domain/cbt/worksheet";

/**
 * An attempt in the light of today's standing answers, so that an old "none
 * of these apply" never brings back advice that has since been ruled out.
 */
export async function readWorksheet(
    db: Queries,
    attempt: SessionKey & { answers: Answers }
): Promise<Worksheet> {
    const { programId } = attempt;
    const programme = programmeOf(programId);
    const session = sessionOf(attempt);
    const standing = await readStandingAnswers(db, programId);

    const earlier: Worksheet["earlier"] = {};
    for (const { id: sessionId } of programme.sessions) {
        if (sessionId === session.id) break;
        const latest = await findLatestAttempt(db, { programId, sessionId });
        if (latest) earlier[sessionId] = latest.answers;
    }
    return {
        programme,
        session,
        answers: { ...attempt.answers, ...standing },
        earlier,
    };
}
