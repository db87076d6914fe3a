import { StackActions, useNavigation } from "@react-navigation/native";
import { entryStartFor } from "@/domain/nextStep/nextStepWording";
import { useConversationsLeft } from "@/hooks/coach/useConversationsLeft";
import { useNewConversation } from "@/hooks/coach/useNewConversation";
import { useTalkAbout } from "@/hooks/coach/useTalkAbout";
import { useEntriesLeft } from "@/hooks/journal/useEntriesLeft";
import type { Routes } from "@/navigation/routes";
import type { NextStepOffer } from "./useNextStep";

/**
 * Opens each choice with the check-in. A choice is null if it must not be
 * offered, or would end at a limit: nobody who feels low is led to the Paywall.
 */
export function useNextStepChoices(
    { checkIn, step: { tool }, showsRisk }: NextStepOffer,
    how: "push" | "replace"
) {
    const navigation = useNavigation();
    const talkAbout = useTalkAbout(how);
    const startConversation = useNewConversation(how);
    // Not whether the coach can be reached: asking would tell the server of a hard check-in.
    const canTalk = useConversationsLeft() !== 0;
    const canWrite = useEntriesLeft() !== 0;
    const isInChat = navigation
        .getState()
        ?.routes.some(({ name }) => name === "Chat");
    const checkInId = checkIn?.id;

    const opening =
        <Name extends keyof Routes>(name: Name, params: Routes[Name]) =>
        () =>
            navigation.dispatch(StackActions[how](name, params));
    const talk = () =>
        checkInId
            ? talkAbout({ kind: "checkIn", id: checkInId })
            : startConversation();

    return {
        tool:
            tool === "grounding"
                ? opening("Grounding", { checkInId })
                : opening("Breathing", { kind: tool, minutes: 1, checkInId }),
        untangle: showsRisk ? null : opening("Untangle", { checkInId }),
        talk: canTalk && !isInChat ? talk : null,
        write: canWrite
            ? opening(
                  "JournalEditor",
                  checkIn ? entryStartFor(checkIn, showsRisk) : {}
              )
            : null,
    };
}
