import { LoadedPage } from "@/components/common/states/LoadedPage";
import { SessionPlayer } from "@/components/tabs/tools/cbt/session/SessionPlayer";
import { sessionOf } from "@/domain/cbt/content/catalogue";
import { useOpenedSession } from "@/hooks/cbt/useSessionPlayer";
import type { ScreenProps } from "@/navigation/routes";

export function SessionScreen({ route }: ScreenProps<"Session">) {
    const query = useOpenedSession(route.params);
    return (
        <LoadedPage close title={sessionOf(route.params).title} query={query}>
            {opened => <SessionPlayer key={opened.id} opened={opened} />}
        </LoadedPage>
    );
}
