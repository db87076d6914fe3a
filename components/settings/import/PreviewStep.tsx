import { Frog } from "@/components/common/art/Frog";
import { Button } from "@/components/common/buttons/Button";
import { Card } from "@/components/common/card/Card";
import { Notice } from "@/components/common/card/Notice";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Text } from "@/components/common/text/Text";
import { formatSpan } from "@/domain/dates/format";
import type { ImportAnswers } from "@/domain/import/diary";
import type { FileContents } from "@/domain/import/readFile";
import {
    additionsIn,
    previewTitleOf,
    remarksOn,
} from "@/domain/import/remarks";
import type { Skipped } from "@/domain/import/skipped";
import type { ImportSummary } from "@/domain/import/summary";
import { capitalise, listOf } from "@/domain/text/wording";
import { useToday } from "@/hooks/contexts";
import type { ImportWork } from "@/hooks/import/useImportWork";
import { CheckInFigures } from "./CheckInFigures";
import { ClashQuestion } from "./ClashQuestion";
import { DateOrderRow } from "./DateOrderRow";
import { ImportPage, type Position } from "./ImportPage";
import { SampleCheckIn } from "./SampleCheckIn";
import { StaysBehind } from "./StaysBehind";
import { StepHeading } from "./StepHeading";

type Props = {
    work: ImportWork;
    position?: Position;
    fileName: string;
    contents: FileContents;
    summary: ImportSummary;
    answers: ImportAnswers;
    /** Works the preview out again with another answer. */
    onRevise: (answer: Partial<ImportAnswers>) => void;
    onShowSkipped: (rows: Skipped[]) => void;
    onPickAgain: () => void;
    onConfirm: () => void;
};

export function PreviewStep({
    work,
    position,
    fileName,
    contents,
    summary,
    answers,
    onRevise,
    onShowSkipped,
    onPickAgain,
    onConfirm,
}: Props) {
    const today = useToday();
    const diary = contents.kind === "diary" ? contents.diary : null;
    const { changesAnything, skipped } = summary;
    const { span } = summary.figures;
    const others = additionsIn(summary).slice(1);
    const title = previewTitleOf(summary);

    return (
        <ImportPage
            work={work}
            position={position}
            announcement={title}
            action={
                changesAnything ? (
                    <Button
                        label="Import"
                        icon="tray-arrow-down"
                        onPress={onConfirm}
                    />
                ) : (
                    <Button label="Choose another file" onPress={onPickAgain} />
                )
            }
        >
            <StepHeading
                title={title}
                detail={span ? formatSpan(span) : fileName}
                art={
                    <Frog pose={changesAnything ? "good" : "calm"} size={76} />
                }
            />
            {diary && (
                <DateOrderRow
                    question={diary.dates}
                    answer={answers.dateOrder}
                    onChange={dateOrder => onRevise({ dateOrder })}
                />
            )}
            <ClashQuestion
                count={summary.rows.clashing}
                answer={answers.onClash}
                onChange={onClash => onRevise({ onClash })}
            />
            {span && <CheckInFigures summary={summary} />}
            {others.length > 0 && (
                <Card>
                    <Text variant="strong">Also coming along</Text>
                    <Text soft>{capitalise(listOf(others))}</Text>
                </Card>
            )}
            {remarksOn(contents, summary, today).map(remark => (
                <Notice key={remark} message={remark} />
            ))}
            <StaysBehind
                leftBehind={diary?.leftBehind ?? []}
                skipped={skipped}
                onShowSkipped={onShowSkipped}
            />
            {span && (
                <RowGroup title="The latest">
                    {summary.samples.map(sample => (
                        <SampleCheckIn key={sample.id} sample={sample} />
                    ))}
                </RowGroup>
            )}
        </ImportPage>
    );
}
