import { StackActions, useNavigation } from "@react-navigation/native";
import { openNewConversation } from "@/actions/coach/openNewConversation";
import { useAction } from "@/hooks/actions/useAction";
import { useDailyLimit } from "./useDailyLimit";

/** Opens an empty chat, unless the day's free conversations are used up. */
export function useNewConversation(how: "push" | "replace" = "push") {
    const navigation = useNavigation();
    const onDailyLimit = useDailyLimit();
    return useAction(openNewConversation, {
        failure: "That couldn't be opened. Please try again.",
        onDone(id) {
            if (!navigation.isFocused()) return;
            if (id) navigation.dispatch(StackActions[how]("Chat", { id }));
            else onDailyLimit();
        },
    }).run;
}
