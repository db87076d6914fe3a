import type { Context } from "@/actions/context";
import { findUnfinishedAttempt } from "@/database/repositories/cbtProgress";
import type { SessionKey } from "@/domain/cbt/content/programme";
import type { Worksheet } from "@/domain/cbt/worksheet";
import { readWorksheet } from "./readWorksheet";

export type OpenedSession = { id: string; stepIndex: number; sheet: Worksheet };

/** The attempt under way, or a new one. Merely opening stores nothing. */
export async function openSession(
    { db, ids }: Context<"ids">,
    key: SessionKey
): Promise<OpenedSession> {
    const attempt = (await findUnfinishedAttempt(db, key)) ?? {
        ...key,
        id: ids.next(),
        stepIndex: 0,
        answers: {},
    };
    const { id, stepIndex } = attempt;
    return { id, stepIndex, sheet: await readWorksheet(db, attempt) };
}
