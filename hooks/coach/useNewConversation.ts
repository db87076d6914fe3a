import { StackActions, useNavigation } from "@react-navigation/native";
import { openNewConversation } from "@/actions/coach/openNewConversation";
import { useAction } from "@/hooks/actions/useAction";

/** Opens an empty chat, or the Paywall at the daily limit. */
export function useNewConversation(how: "push" | "replace" = "push") {
    const navigation = useNavigation();
    return useAction(openNewConversation, {
        failure: "That couldn't be opened. Please try again.",
        onDone(id) {
            if (!navigation.isFocused()) return;
            if (id) navigation.dispatch(StackActions[how]("Chat", { id }));
            else navigation.navigate("Paywall", { reason: "unlimitedCoach" });
        },
    }).run;
}
