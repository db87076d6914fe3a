import type { Queries } from "@/database/database";
import {
    findLatestAttempt,
    readStandingAnswers,
} from "@/database/repositories/cbtProgress";
import { type Answers, pickAnswers } from "@/domain/cbt/answers";
import { programmeOf, sessionOf } from "@/domain/cbt/content/catalogue";
import type { SessionKey } from "@/domain/cbt/content/programme";
import { questionsOnPath } from "@/domain/cbt/flow";
import type { Worksheet } from "@/domain/cbt/worksheet";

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
    for (const past of programme.sessions) {
        if (past === session) break;
        const latest = await findLatestAttempt(db, {
            programId,
            sessionId: past.id,
        });
        if (!latest) continue;
        // A ladder or a plan that was later ruled out is not quoted back.
        const asked = questionsOnPath(past, { ...latest.answers, ...standing });
        earlier[past.id] = pickAnswers(latest.answers, id =>
            asked.some(question => question.id === id)
        );
    }
    return {
        programme,
        session,
        answers: { ...attempt.answers, ...standing },
        earlier,
    };
}
