import { ChooseFileStep } from "@/components/settings/import/ChooseFileStep";
import { ColumnsStep } from "@/components/settings/import/ColumnsStep";
import { DateOrderStep } from "@/components/settings/import/DateOrderStep";
import { DoneStep } from "@/components/settings/import/DoneStep";
import { MoodsStep } from "@/components/settings/import/MoodsStep";
import { PreviewStep } from "@/components/settings/import/PreviewStep";
import { SkippedStep } from "@/components/settings/import/SkippedStep";
import { UnlockBackupStep } from "@/components/settings/import/UnlockBackupStep";
import { useImportFlow } from "@/hooks/import/useImportFlow";

export function ImportScreen() {
    const flow = useImportFlow();
    const { step, position, work, answers } = flow;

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
        case "columns":
            return (
                <ColumnsStep
                    work={work}
                    position={position}
                    open={step.open}
                    columns={step.columns}
                    onChange={columns => flow.changeColumns(step, columns)}
                    onNext={() => flow.readColumns(step)}
                />
            );
        case "dates":
            return (
                <DateOrderStep
                    work={work}
                    position={position}
                    question={step.diary.dates}
                    chosen={answers.dateOrder ?? step.diary.dates.proposal}
                    onChoose={dateOrder => flow.answer({ dateOrder })}
                    onNext={() => flow.goOn(step.source)}
                />
            );
        case "moods":
            return (
                <MoodsStep
                    work={work}
                    position={position}
                    diary={step.diary}
                    answers={answers}
                    onAnswer={flow.answer}
                    onNext={() => flow.goOn(step.source)}
                />
            );
        case "preview":
            return (
                <PreviewStep
                    work={work}
                    position={position}
                    answers={answers}
                    onRevise={answer => flow.revise(step.source, answer)}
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
                    isListed={step.receipt.isListed}
                    onUndo={() => flow.undo(step.receipt)}
                />
            );
    }
}
