import type { Context } from "@/actions/context";
import type { ImportAnswers } from "@/domain/import/diary";
import { type Incoming, incomingFromDiary } from "@/domain/import/incoming";
import type { ImportSummary } from "@/domain/import/summary";
import { noProgress, stageOf } from "@/domain/work/progress";
import { compareWithStored } from "./compareWithStored";
import type { ImportSource } from "./openImport";

export type ImportPreview = {
    incoming: Incoming;
    summary: ImportSummary;
    /** The app that wrote the file. Null for any other table. */
    app: string | null;
    recoveryCode?: string;
};

/** Works out what an import would do, and writes nothing. */
export async function previewImport(
    { db, ids }: Context<"ids">,
    source: ImportSource,
    answers: ImportAnswers,
    progress = noProgress
): Promise<ImportPreview> {
    const converting = source.kind === "diary" ? 0.5 : 0;
    const incoming =
        source.kind === "diary"
            ? await incomingFromDiary(
                  source.diary,
                  answers,
                  () => ids.next(),
                  stageOf(progress, 0, converting)
              )
            : source.incoming;
    const { summary } = await db.transaction(tx =>
        compareWithStored(tx, incoming, stageOf(progress, converting, 1))
    );
    const app = source.kind === "diary" ? source.diary.app : "Moonpond";
    return { incoming, summary, app, recoveryCode: source.recoveryCode };
}
