import { ChooseFileStep } from "@/components/settings/import/ChooseFileStep";
import { DateOrderStep } from "@/components/settings/import/DateOrderStep";
import { DoneStep } from "@/components/settings/import/DoneStep";
import { MoodsStep } from "@/components/settings/import/MoodsStep";
import { PreviewStep } from "@/components/settings/import/PreviewStep";
import { SkippedStep } from "@/components/settings/import/SkippedStep";
import { UnlockBackupStep } from "@/components/settings/import/UnlockBackupStep";
import { useImportFlow } from "@/hooks/import/useImportFlow";

export function ImportScreen() {
    const flow = useImportFlow();
    const { step, work, answers } = flow;

    switch (step?.kind) {
        case undefined:
            return <ChooseFileStep work={work} onPick={flow.pickFile} />;
        case "locked":
            return (
                <UnlockBackupStep
                    work={work}
                    onSubmit={code => flow.unlock(step, code)}
                />
            );
        case "dates":
            return (
                <DateOrderStep
                    work={work}
                    question={step.question}
                    chosen={answers.dateOrder}
                    onChoose={flow.chooseDateOrder}
                    onNext={() => flow.goOn(step.source)}
                />
            );
        case "moods":
            return (
                <MoodsStep
                    work={work}
                    questions={step.questions}
                    chosen={answers.moods}
                    onChoose={flow.chooseMood}
                    onNext={() => flow.goOn(step.source)}
                />
            );
        case "preview":
            return (
                <PreviewStep
                    work={work}
                    fileName={flow.fileName}
                    contents={step.source}
                    summary={step.preview.summary}
                    onShowSkipped={flow.showSkipped}
                    onPickAgain={flow.pickFile}
                    onConfirm={() => flow.confirm(step.preview)}
                />
            );
        case "skipped":
            return <SkippedStep rows={step.rows} />;
        case "done":
            return (
                <DoneStep
                    work={work}
                    summary={step.receipt.summary}
                    onUndo={() => flow.undo(step.receipt)}
                />
            );
    }
}
