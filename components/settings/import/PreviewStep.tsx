import { Frog } from "@/components/common/art/Frog";
import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Card } from "@/components/common/card/Card";
import { Notice } from "@/components/common/card/Notice";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { Text } from "@/components/common/text/Text";
import { formatSpan } from "@/domain/dates/format";
import type { FileContents } from "@/domain/import/readFile";
import { additionsIn, remarksOn } from "@/domain/import/remarks";
import type { Skipped } from "@/domain/import/skipped";
import type { ImportSummary } from "@/domain/import/summary";
import { capitalise, formatCount, listOf } from "@/domain/text/wording";
import { useToday } from "@/hooks/contexts";
import type { ImportWork } from "@/hooks/import/useImportWork";
import { CheckInFigures } from "./CheckInFigures";
import { ImportPage } from "./ImportPage";
import { SampleCheckIn } from "./SampleCheckIn";
import { SkippedRow } from "./SkippedRow";
import { StepHeading } from "./StepHeading";

type Props = {
    work: ImportWork;
    fileName: string;
    contents: FileContents;
    summary: ImportSummary;
    onShowSkipped: (rows: Skipped[]) => void;
    onPickAgain: () => void;
    onConfirm: () => void;
};

const SKIPPED_SHOWN = 3;

export function PreviewStep({
    work,
    fileName,
    contents,
    summary,
    onShowSkipped,
    onPickAgain,
    onConfirm,
}: Props) {
    const today = useToday();
    const { changesAnything, skipped } = summary;
    const { span } = summary.figures;
    const [first = "changes", ...others] = additionsIn(summary);
    const title = changesAnything
        ? `${capitalise(first)} to add`
        : "Nothing new to add";

    return (
        <ImportPage
            work={work}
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
            {skipped.length > 0 && (
                <>
                    <SectionTitle
                        title={`${formatCount(skipped.length)} skipped`}
                        right={
                            skipped.length > SKIPPED_SHOWN && (
                                <TextButton
                                    label="Show all"
                                    onPress={() => onShowSkipped(skipped)}
                                />
                            )
                        }
                    />
                    <Card>
                        {skipped.slice(0, SKIPPED_SHOWN).map((row, index) => (
                            <SkippedRow key={index} row={row} />
                        ))}
                    </Card>
                </>
            )}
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
