import { LoadedPage } from "@/components/common/states/LoadedPage";
import { Chat } from "@/components/tabs/coach/chat/Chat";
import { useConversation } from "@/hooks/coach/useConversation";
import type { ScreenProps } from "@/navigation/routes";

export function ChatScreen({ route }: ScreenProps<"Chat">) {
    return (
        <LoadedPage query={useConversation(route.params.id)}>
            {stored => <Chat stored={stored} />}
        </LoadedPage>
    );
}
