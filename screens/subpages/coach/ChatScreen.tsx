import { LoadedPage } from "@/components/common/states/LoadedPage";
import { Chat } from "@/components/tabs/coach/chat/Chat";
import { messageDraftOf } from "@/database/repositories/conversations";
import { useConversation } from "@/hooks/coach/useConversation";
import { useReadOnce } from "@/hooks/records/useRecords";
import type { ScreenProps } from "@/navigation/routes";

export function ChatScreen({ route }: ScreenProps<"Chat">) {
    const { id } = route.params;
    const draft = useReadOnce(`messageDraft:${id}`, messageDraftOf(id).read);
    return (
        <LoadedPage query={useConversation(id)}>
            {stored => (
                <LoadedPage query={draft}>
                    {unsent => <Chat stored={stored} unsent={unsent} />}
                </LoadedPage>
            )}
        </LoadedPage>
    );
}
