import { IconButton } from "@/components/common/buttons/IconButton";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EverythingList } from "@/components/tabs/insights/patterns/everything/EverythingList";
import { LoadedReport } from "@/components/tabs/insights/patterns/page/LoadedReport";
import type { ScreenProps } from "@/navigation/routes";

const TITLE = "All you track";

export function AllPatternsScreen({
    navigation,
    route,
}: ScreenProps<"AllPatterns">) {
    const help = (
        <IconButton
            icon="help-circle-outline"
            label="How patterns work"
            onPress={() => navigation.navigate("HowPatternsWork")}
        />
    );
    return (
        <LoadedReport title={TITLE}>
            {({ patterns }) => (
                <Screen
                    fixed
                    header={<PageHeader title={TITLE} right={help} />}
                >
                    <EverythingList
                        patterns={patterns}
                        firstKind={route.params?.kind}
                    />
                </Screen>
            )}
        </LoadedReport>
    );
}
