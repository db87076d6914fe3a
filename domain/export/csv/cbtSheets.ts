import { readableRecord } from "@/domain/cbt/readableRecord";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { programmeOutlines } from "@/domain/export/programmeOutlines";
import { sheetOf } from "./sheet";

export function programmeSheet() {
    return sheetOf(
        programmeOutlines().map(({ sessions, ...programme }) => ({
            ...programme,
            sessions: sessions.map(session => session.id),
            sessionTitles: sessions.map(session => session.title),
        })),
        ["id", "title", "theme", "sessions", "sessionTitles"]
    );
}

/** One row for each answer, beside its question, for a person to read. */
export function answerSheet(records: CbtProgress[]) {
    return sheetOf(
        records.flatMap(record => {
            const { programme, session, answers } = readableRecord(record);
            return answers.map(answer => ({
                progressId: record.id,
                localDate: record.localDate,
                programTitle: programme,
                sessionTitle: session,
                attempt: record.attempt,
                ...answer,
            }));
        }),
        [
            "progressId",
            "localDate",
            "programTitle",
            "sessionTitle",
            "attempt",
            "questionId",
            "question",
            "answer",
        ]
    );
}
