import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import {
    type ImportSource,
    type LockedBackup,
    openImport,
    unlockImport,
} from "@/actions/import/openImport";
import {
    type ImportPreview,
    previewImport,
} from "@/actions/import/previewImport";
import { type ImportReceipt, runImport } from "@/actions/import/runImport";
import { undoImport } from "@/actions/import/undoImport";
import type { Column } from "@/domain/import/columns/column";
import {
    type Diary,
    type ImportAnswers,
    NO_ANSWERS,
} from "@/domain/import/diary";
import { type OpenTable, readOpenTable } from "@/domain/import/openTable";
import type { Skipped } from "@/domain/import/skipped";
import { type Progress, stageOf } from "@/domain/work/progress";
import { toast } from "@/hooks/toast/toast";
import { useImportWork, type WorkContext } from "./useImportWork";

type ColumnsStep = { kind: "columns"; open: OpenTable; columns: Column[] };
type Question = { kind: "dates" | "moods"; source: ImportSource; diary: Diary };

type Step =
    | LockedBackup
    | ColumnsStep
    | Question
    | { kind: "preview"; source: ImportSource; preview: ImportPreview }
    | { kind: "skipped"; rows: Skipped[] }
    | { kind: "done"; receipt: ImportReceipt };

/** The part of the bar that goes on reading, before the preview is worked out. */
const READING = 0.7;

function questionsIn(source: ImportSource): Question[] {
    if (source.kind !== "diary") return [];
    const { diary } = source;
    const steps: Question[] = [];
    if (!diary.dates.isSettled) steps.push({ kind: "dates", source, diary });
    if (diary.moods.length > 0) steps.push({ kind: "moods", source, diary });
    return steps;
}

/** The columns and the dates are each followed by the moods and the preview. */
const STEPS_AFTER: Partial<Record<Step["kind"], number>> = {
    columns: 2,
    dates: 2,
    moods: 1,
    preview: 0,
};

function positionIn(trail: readonly Step[]) {
    const last = trail.at(-1);
    const of = trail.length + ((last && STEPS_AFTER[last.kind]) ?? 0);
    return of > 1 ? { step: trail.length, of } : undefined;
}

/** The first question that has not been passed, or else the preview. */
async function nextStep(
    context: WorkContext,
    source: ImportSource | LockedBackup | OpenTable,
    progress: Progress,
    passed: readonly Step[] = [],
    answers = NO_ANSWERS
): Promise<Step> {
    if (source.kind === "locked") return source;
    if (source.kind === "table")
        return { kind: "columns", open: source, columns: source.columns };
    const question = questionsIn(source).find(({ kind }) =>
        passed.every(earlier => earlier.kind !== kind)
    );
    if (question) return question;
    const preview = await previewImport(context, source, answers, progress);
    return { kind: "preview", source, preview };
}

/** From choosing a file to undoing it. `step` is undefined until there is a file. */
export function useImportFlow() {
    const work = useImportWork();
    const [trail, setTrail] = useState<Step[]>([]);
    const [answers, setAnswers] = useState(NO_ANSWERS);
    const [fileName, setFileName] = useState("");
    const step = trail.at(-1);
    const goTo = (next: Step) => setTrail([...trail, next]);
    const stayWith = (changed: Step) =>
        setTrail([...trail.slice(0, -1), changed]);

    const isMidway = step !== undefined && step.kind !== "done";
    usePreventRemove(isMidway || work.status !== null, () => {
        work.clearProblem();
        if (work.status) work.cancel();
        else setTrail(trail.slice(0, -1));
    });

    return {
        step,
        position: positionIn(trail),
        work,
        answers,
        fileName,
        pickFile: () =>
            work.start("Reading the file", async (context, progress) => {
                const file = await context.files.pick();
                if (!file) return;
                const source = await openImport(
                    context,
                    file,
                    stageOf(progress, 0, READING)
                ).finally(file.discard);
                const first = await nextStep(
                    context,
                    source,
                    stageOf(progress, READING, 1)
                );
                setAnswers(NO_ANSWERS);
                setFileName(file.name);
                setTrail([first]);
            }),
        unlock: (backup: LockedBackup, code: string) =>
            work.start("Opening the backup", async (context, progress) => {
                await progress(0);
                const source = await unlockImport(
                    context,
                    backup,
                    code,
                    stageOf(progress, 0, READING)
                );
                setTrail([
                    await nextStep(
                        context,
                        source,
                        stageOf(progress, READING, 1)
                    ),
                ]);
            }),
        changeColumns: (from: ColumnsStep, columns: Column[]) => {
            // The scale and the date order may have been chosen for another column.
            setAnswers({ ...answers, scale: null, dateOrder: null });
            stayWith({ ...from, columns });
        },
        readColumns: ({ open, columns }: ColumnsStep) =>
            work.start("Reading the rows", async (context, progress) => {
                const source = await readOpenTable(
                    open,
                    columns,
                    stageOf(progress, 0, READING)
                );
                const rest = stageOf(progress, READING, 1);
                goTo(await nextStep(context, source, rest, trail, answers));
            }),
        answer: (answer: Partial<ImportAnswers>) =>
            setAnswers(given => ({ ...given, ...answer })),
        goOn: (source: ImportSource) =>
            work.start("Checking the rows", async (context, progress) =>
                goTo(await nextStep(context, source, progress, trail, answers))
            ),
        /** Changes an answer from the preview, and works the preview out again. */
        revise: (source: ImportSource, answer: Partial<ImportAnswers>) =>
            work.start("Checking the rows", async (context, progress) => {
                const revised = { ...answers, ...answer };
                stayWith(
                    await nextStep(context, source, progress, trail, revised)
                );
                setAnswers(revised);
            }),
        showSkipped: (rows: Skipped[]) => goTo({ kind: "skipped", rows }),
        confirm: (preview: ImportPreview) =>
            work.start("Importing", async (context, progress) => {
                const receipt = await runImport(
                    context,
                    { ...preview, fileName },
                    progress
                );
                setTrail([{ kind: "done", receipt }]);
            }),
        undo: (receipt: ImportReceipt) =>
            work.start("Undoing", async (context, progress) => {
                await undoImport(context, receipt, progress);
                setTrail([]);
                toast("The import was undone");
            }),
    };
}
