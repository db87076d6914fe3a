import { SleepDiary } from "@/components/cbt/sleep/SleepDiary";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";

export function SleepDiaryScreen() {
    return (
        <Screen header={<PageHeader title="Sleep diary" />}>
            <SleepDiary />
        </Screen>
    );
}
