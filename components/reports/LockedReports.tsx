import { StyleSheet } from "react-native";
import { countOf } from "../../domain/text/wording";
import { useReportCount } from "../../hooks/reports/useReportCount";
import { PageHeader } from "../common/header/PageHeader";
import { Screen } from "../common/screen/Screen";
import { CalmShortcuts } from "../crisis/CalmShortcuts";
import { ProPrompt } from "../pro/ProPrompt";

const ABOUT =
    "Each Monday, a look back at your week: its moods, its best days and what you did for yourself.";

export function LockedReports() {
    const { data: count } = useReportCount();
    return (
        <Screen
            header={<PageHeader title="Weekly reports" />}
            contentStyle={styles.content}
        >
            <ProPrompt
                reason="reports"
                title="Reports come with Pro"
                message={
                    count
                        ? `${ABOUT} You have ${countOf(count, "report")} so far.`
                        : ABOUT
                }
            />
            <CalmShortcuts />
        </Screen>
    );
}

const styles = StyleSheet.create({ content: { justifyContent: "center" } });
