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
import type { Mood } from "@/domain/entities/moodEntry";
import {
    type DateOrder,
    type DateQuestion,
    dateQuestionOf,
    type MoodQuestion,
    moodQuestionsOf,
    NO_ANSWERS,
} from "@/domain/import/diary";
import type { Skipped } from "@/domain/import/skipped";
import { type Progress, stageOf } from "@/domain/work/progress";
import { toast } from "@/hooks/toast/toast";
import { useImportWork, type WorkContext } from "./useImportWork";

type Question =
    | { kind: "dates"; source: ImportSource; question: DateQuestion }
    | { kind: "moods"; source: ImportSource; questions: MoodQuestion[] };

type Step =
    | LockedBackup
    | Question
    | { kind: "preview"; source: ImportSource; preview: ImportPreview }
    | { kind: "skipped"; rows: Skipped[] }
    | { kind: "done"; receipt: ImportReceipt };

/** The part of the bar that goes on reading, before the preview is worked out. */
const READING = 0.7;

function questionsIn(source: ImportSource): Question[] {
    if (source.kind !== "diary") return [];
    const question = dateQuestionOf(source.diary);
    const questions = moodQuestionsOf(source.diary);
    const steps: Question[] = [];
    if (question) steps.push({ kind: "dates", source, question });
    if (questions.length > 0) steps.push({ kind: "moods", source, questions });
    return steps;
}

/** From choosing a file to undoing it. `step` is undefined until there is a file. */
export function useImportFlow() {
    const work = useImportWork();
    const [trail, setTrail] = useState<Step[]>([]);
    const [answers, setAnswers] = useState(NO_ANSWERS);
    const [fileName, setFileName] = useState("");
    const step = trail.at(-1);
    const goTo = (next: Step) => setTrail([...trail, next]);

    const isMidway = step !== undefined && step.kind !== "done";
    usePreventRemove(isMidway || work.status !== null, () => {
        work.clearProblem();
        if (work.status) work.cancel();
        else setTrail(trail.slice(0, -1));
    });

    async function nextStep(
        context: WorkContext,
        source: ImportSource,
        passed: readonly Step[],
        progress: Progress
    ): Promise<Step> {
        const question = questionsIn(source).find(({ kind }) =>
            passed.every(earlier => earlier.kind !== kind)
        );
        if (question) return question;
        const preview = await previewImport(context, source, answers, progress);
        return { kind: "preview", source, preview };
    }

    return {
        step,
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
                const first =
                    source.kind === "locked"
                        ? source
                        : await nextStep(
                              context,
                              source,
                              [],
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
                        [],
                        stageOf(progress, READING, 1)
                    ),
                ]);
            }),
        chooseDateOrder: (dateOrder: DateOrder) =>
            setAnswers(given => ({ ...given, dateOrder })),
        chooseMood: (names: readonly string[], mood: Mood) =>
            setAnswers(given => {
                const moods = new Map(given.moods);
                names.forEach(name => moods.set(name, mood));
                return { ...given, moods };
            }),
        goOn: (source: ImportSource) =>
            work.start("Checking the rows", async (context, progress) =>
                goTo(await nextStep(context, source, trail, progress))
            ),
        showSkipped: (rows: Skipped[]) => goTo({ kind: "skipped", rows }),
        confirm: (preview: ImportPreview) =>
            work.start("Importing", async (context, progress) => {
                const receipt = await runImport(context, preview, progress);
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
