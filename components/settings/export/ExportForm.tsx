import { useState } from "react";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { Loaded } from "@/components/common/states/Loaded";
import { Text } from "@/components/common/text/Text";
import { MAX_FILE_MB } from "@/domain/archive/format";
import { summariseScope } from "@/domain/export/summary";
import { useExport } from "@/hooks/export/useExport";
import { ContentsRow } from "./ContentsRow";
import { ContentsSheet } from "./ContentsSheet";
import { FileJobButton } from "./FileJobButton";
import { FormatChoice } from "./FormatChoice";
import { PeriodChoice } from "./PeriodChoice";

export function ExportForm() {
    const form = useExport();
    const [isChoosing, setIsChoosing] = useState(false);

    return (
        <Loaded query={form.counts}>
            {counts => {
                const summary = summariseScope(form.scope, counts);
                return (
                    <>
                        <ContentsRow
                            title={summary.title}
                            detail={summary.counts}
                            onPress={() => setIsChoosing(true)}
                        />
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
                            disabled={summary.isEmpty}
                            job={form.job}
                            onPress={form.start}
                        />
                        <Text variant="caption" soft center>
                            The file isn't locked: anyone you share it with can
                            read it.
                        </Text>
                        {form.sizeWarning && (
                            <ConfirmDialog
                                title="Too large to import again"
                                message={`This file will be about ${form.sizeWarning.sizeMb}\u00A0MB. Other programs can read it, but Moonpond imports only up to ${MAX_FILE_MB}\u00A0MB. To move to a new phone, make a backup.`}
                                confirmLabel="Export anyway"
                                onConfirm={form.exportAnyway}
                                onClose={form.closeSizeWarning}
                            />
                        )}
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
