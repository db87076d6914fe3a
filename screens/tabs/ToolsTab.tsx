import { TabHeader } from "../../components/common/header/TabHeader";
import { Screen } from "../../components/common/screen/Screen";
import { ProgrammeGrid } from "../../components/tabs/tools/ProgrammeGrid";

export function ToolsTab() {
    return (
        <Screen tab header={<TabHeader title="Tools" />}>
            <ProgrammeGrid />
        </Screen>
    );
}
