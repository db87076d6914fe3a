import { colors } from "../../../../constants/colors";
import { formatDay } from "../../../../domain/dates/format";
import { useToday } from "../../../../hooks/app/contexts";
import { useAccess } from "../../../../hooks/pro/useAccess";
import { Notice } from "../../../common/card/Notice";
import { CalmShortcuts } from "../../../crisis/CalmShortcuts";
import { ProPrompt } from "../../../pro/ProPrompt";
import { ExportForm } from "./ExportForm";

export function ExportSection() {
    const today = useToday();
    const { can, exportLastDay } = useAccess();

    if (!can("export")) {
        return (
            <>
                <ProPrompt
                    reason="export"
                    title="Export is part of Pro"
                    message="Get your records as spreadsheets or JSON, all of them or just a part to show someone."
                />
                <CalmShortcuts />
            </>
        );
    }
    return (
        <>
            {exportLastDay !== null && (
                <Notice
                    icon="calendar-clock"
                    color={colors.moon}
                    message={`Pro has ended. Your last day to export is ${exportLastDay === today ? "today" : formatDay(exportLastDay, today)}. Your records stay.`}
                />
            )}
            <ExportForm />
        </>
    );
}
