import { Notice } from "@/components/common/card/Notice";
import { ProPrompt } from "@/components/pro/ProPrompt";
import { colors } from "@/constants/colors";
import { keepDatesWhole } from "@/domain/dates/format";
import { describeAccess } from "@/domain/pro/describeAccess";
import { useAccess } from "@/hooks/pro/useAccess";
import { ExportForm } from "./ExportForm";

export function ExportSection() {
    const access = useAccess();
    const { title, detail } = describeAccess(access);

    if (!access.can("export")) {
        return (
            <ProPrompt
                reason="export"
                title="Export is part of Pro"
                message="Get your records as spreadsheets or JSON, all of them or just a part to show someone."
            />
        );
    }
    return (
        <>
            {access.exportLastDay !== null && (
                <Notice
                    icon="calendar-clock"
                    color={colors.moon}
                    message={`${title}. ${keepDatesWhole(detail)}`}
                />
            )}
            <ExportForm />
        </>
    );
}
