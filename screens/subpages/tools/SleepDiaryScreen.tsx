import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { SleepDiary } from "@/components/tabs/tools/cbt/sleep/SleepDiary";
import type { ScreenProps } from "@/navigation/routes";

export function SleepDiaryScreen({ route }: ScreenProps<"SleepDiary">) {
    return (
        <Screen header={<PageHeader title="Sleep diary" />}>
            <SleepDiary onlyMorning={route.params?.morning} />
        </Screen>
    );
}
