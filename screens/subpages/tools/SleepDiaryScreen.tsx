import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { SleepDiary } from "@/components/tabs/tools/cbt/sleep/SleepDiary";

export function SleepDiaryScreen() {
    return (
        <Screen header={<PageHeader title="Sleep diary" />}>
            <SleepDiary />
        </Screen>
    );
}
