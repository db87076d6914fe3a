import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { LoadedReport } from "@/components/tabs/insights/patterns/page/LoadedReport";
import { PatternSearch } from "@/components/tabs/insights/patterns/PatternSearch";

const TITLE = "Every tag";

export function AllPatternsScreen() {
    return (
        <LoadedReport title={TITLE}>
            {({ patterns }) => (
                <Screen fixed header={<PageHeader title={TITLE} />}>
                    <PatternSearch patterns={patterns} />
                </Screen>
            )}
        </LoadedReport>
    );
}
