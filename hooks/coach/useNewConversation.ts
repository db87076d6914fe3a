import { StackActions, useNavigation } from "@react-navigation/native";
import { openNewConversation } from "../../actions/coach/openNewConversation";
import { useAction } from "../app/useAction";

/** Opens an empty chat, or the Paywall. `after` is the full conversation that it replaces. */
export function useNewConversation(after?: string) {
    const navigation = useNavigation();
    return useAction(context => openNewConversation(context, after), {
        failure: "That couldn't be opened. Please try again.",
        onDone(id) {
            if (!navigation.isFocused()) return;
            if (id === null)
                navigation.navigate("Paywall", { reason: "unlimitedCoach" });
            else if (after)
                navigation.dispatch(StackActions.replace("Chat", { id }));
            else navigation.navigate("Chat", { id });
        },
    }).run;
}
