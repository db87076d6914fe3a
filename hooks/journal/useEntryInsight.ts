import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { fetchJournalInsight } from "@/actions/journal/fetchJournalInsight";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import { entryText } from "@/domain/journal/entryText";
import { assessRisk } from "@/domain/risk/assessRisk";
import { useAction } from "@/hooks/actions/useAction";
import { useAiConsent } from "@/hooks/ai/useAiConsent";
import { useCrisisCheck } from "@/hooks/crisis/useCrisisCheck";
import { useAnnounce } from "@/hooks/phone/useAnnounce";

export function useEntryInsight() {
    const navigation = useNavigation();
    const consent = useAiConsent();
    const opensCrisisCard = useCrisisCheck();
    const [isReady, setIsReady] = useState(false);
    useAnnounce(isReady ? "Your insight is ready" : null);
    const fetching = useAction(
        (context, entry: JournalEntry) =>
            fetchJournalInsight(context, entry.id),
        {
            inline: true,
            failure: "That didn't work.",
            onDone({ needsHelp }, entry) {
                const hasSeenCard =
                    assessRisk(entryText(entry)).level === "crisis";
                if (needsHelp && !hasSeenCard) navigation.navigate("Crisis");
                else setIsReady(true);
            },
        }
    );

    return {
        consentRequest: consent.request,
        isThinking: fetching.isRunning,
        problem: fetching.problem,
        ask(entry: JournalEntry) {
            setIsReady(false);
            if (!opensCrisisCard(entryText(entry)))
                consent.ask(() => fetching.run(entry));
        },
    };
}
