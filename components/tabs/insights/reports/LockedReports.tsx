import { LockedPage } from "@/components/pro/LockedPage";
import { countOf } from "@/domain/text/wording";
import { useReportCount } from "@/hooks/reports/useReportCount";

const ABOUT =
    "Each Monday, a look back at your week: its moods, its best days and what you did for yourself.";

export function LockedReports() {
    const { data: count } = useReportCount();
    return (
        <LockedPage
            pageTitle="Weekly reports"
            reason="reports"
            title="Reports come with Pro"
            message={
                count
                    ? `${ABOUT} You have ${countOf(count, "report")} so far.`
                    : ABOUT
            }
        />
    );
}
