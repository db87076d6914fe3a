import { StackActions, useNavigation } from "@react-navigation/native";
import { openNewConversation } from "@/actions/coach/openNewConversation";
import type { Topic } from "@/domain/coach/cards/topic";
import { useAction } from "@/hooks/actions/useAction";
import { useDailyLimit } from "./useDailyLimit";

/** Opens a new chat with a record's card in its message box. It sends nothing. */
export function useTalkAbout(
    how: "push" | "replace" = "push"
): (about: Topic) => void {
    const navigation = useNavigation();
    const onDailyLimit = useDailyLimit();
    return useAction((context, _about: Topic) => openNewConversation(context), {
        failure: "That couldn't be opened. Please try again.",
        onDone(id, about) {
            if (!navigation.isFocused()) return;
            if (!id) return onDailyLimit();
            navigation.dispatch(StackActions[how]("Chat", { id, about }));
        },
    }).run;
}
