import { StackActions, useNavigation } from "@react-navigation/native";
import { openConversationAbout } from "@/actions/coach/openConversationAbout";
import type { Topic } from "@/domain/coach/cards/topic";
import { useAction } from "@/hooks/actions/useAction";
import { useDailyLimit } from "./useDailyLimit";

/** Opens a new chat with a record's card in its message box. It sends nothing. */
export function useTalkAbout(
    how: "push" | "replace" = "push"
): (about: Topic) => void {
    const navigation = useNavigation();
    const onDailyLimit = useDailyLimit();
    return useAction(openConversationAbout, {
        failure: "That couldn't be opened. Please try again.",
        onDone(opened, about) {
            if (!navigation.isFocused()) return;
            if (!("id" in opened)) return onDailyLimit(opened);
            const { id } = opened;
            navigation.dispatch(StackActions[how]("Chat", { id, about }));
        },
    }).run;
}
