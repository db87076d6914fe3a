import { Button } from "@/components/common/buttons/Button";
import { Card } from "@/components/common/card/Card";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { Sheet } from "@/components/common/overlay/Sheet";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SwitchRow } from "@/components/common/rows/SwitchRow";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { type AiReport, REPORT_REASONS } from "@/domain/ai/aiReport";
import { useAiReport } from "@/hooks/ai/useAiReport";

type Props = { kind: AiReport["kind"]; text: string; onClose: () => void };

export function AiReportSheet({ kind, text, onClose }: Props) {
    const report = useAiReport(kind, text, onClose);
    // iOS would present the draft on this sheet's modal. Closing the sheet, as
    // the lock does, would then close the draft and leave the modal stuck.
    if (report.isOpening) return null;
    return (
        <Sheet
            title={`Report this ${kind}`}
            onClose={onClose}
            footer={
                <>
                    <Problem message={report.problem} />
                    <Button
                        label="Open mail draft"
                        icon="email-outline"
                        onPress={report.open}
                    />
                </>
            }
        >
            <ChipGroup single label="What was wrong">
                {REPORT_REASONS.map(reason => (
                    <Chip
                        key={reason}
                        single
                        label={reason}
                        selected={reason === report.reason}
                        onPress={() => report.setReason(reason)}
                    />
                ))}
            </ChipGroup>
            <RowGroup>
                <SwitchRow
                    title={`Include the ${kind}`}
                    detail="It may repeat things you wrote"
                    value={report.isQuoted}
                    onChange={report.setIsQuoted}
                />
            </RowGroup>
            <Card>
                <Text variant="captionStrong" soft>
                    From your mail app, to {report.draft.to}
                </Text>
                <Text variant="small" selectable>
                    {report.draft.body}
                </Text>
            </Card>
        </Sheet>
    );
}
