import { LoadedPage } from "@/components/common/states/LoadedPage";
import { sessionOf } from "@/domain/cbt/content/catalogue";
import type { SessionKey } from "@/domain/cbt/content/programme";
import { useOpenedSession } from "@/hooks/cbt/useSessionPlayer";
import { SessionPlayer } from "./SessionPlayer";

type Props = {
    session: SessionKey;
    open: Parameters<typeof useOpenedSession>[0];
};

export function LoadedSession({ session, open }: Props) {
    const query = useOpenedSession(open);
    return (
        <LoadedPage close title={sessionOf(session).title} query={query}>
            {opened => <SessionPlayer key={opened.id} opened={opened} />}
        </LoadedPage>
    );
}
