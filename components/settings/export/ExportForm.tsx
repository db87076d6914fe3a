import { useState } from "react";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Loaded } from "@/components/common/states/Loaded";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { summariseScope } from "@/domain/export/summary";
import { useIsLargeText } from "@/hooks/contexts";
import { useExport } from "@/hooks/export/useExport";
import { ContentsSheet } from "./ContentsSheet";
import { FileJobButton } from "./FileJobButton";
import { FormatChoice } from "./FormatChoice";
import { PeriodChoice } from "./PeriodChoice";

export function ExportForm() {
    const form = useExport();
    const isLargeText = useIsLargeText();
    const [isChoosing, setIsChoosing] = useState(false);

    return (
        <Loaded query={form.counts}>
            {counts => {
                const summary = summariseScope(form.scope, counts);
                return (
                    <>
                        <RowGroup>
                            <Row
                                title={summary.title}
                                detail={summary.counts}
                                onPress={() => setIsChoosing(true)}
                            >
                                {isLargeText ? null : (
                                    <Text variant="strong" color={colors.mint}>
                                        Choose
                                    </Text>
                                )}
                            </Row>
                        </RowGroup>
                        <FormatChoice
                            value={form.format}
                            onChange={form.setFormat}
                        />
                        <PeriodChoice
                            period={form.period}
                            range={form.scope.range}
                            counts={summary.counts}
                            onChangePeriod={form.setPeriod}
                            onChangeDates={form.setChosenDates}
                        />
                        <FileJobButton
                            label="Export"
                            icon="export-variant"
                            disabled={summary.isEmpty}
                            job={form.job}
                            onPress={form.start}
                        />
                        <Text variant="caption" soft center>
                            The file isn't locked: anyone you share it with can
                            read it.
                        </Text>
                        {isChoosing && (
                            <ContentsSheet
                                contents={form.scope}
                                counts={counts}
                                onChange={form.setContents}
                                onClose={() => setIsChoosing(false)}
                            />
                        )}
                    </>
                );
            }}
        </Loaded>
    );
}
