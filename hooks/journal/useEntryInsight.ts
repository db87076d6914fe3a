import { useState } from "react";
import { fetchJournalInsight } from "@/actions/journal/fetchJournalInsight";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import { messageFor, Refusal } from "@/domain/errors/Refusal";
import { entryText } from "@/domain/journal/entryText";
import { useAction } from "@/hooks/actions/useAction";
import { useAiConsent } from "@/hooks/ai/useAiConsent";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useAnnounce } from "@/hooks/phone/useAnnounce";

/** The message names the insight, since the editor may be closed by the time it is read. */
function explainFailure(error: unknown): never {
    const cause = messageFor(error, "That didn't work.");
    throw new Refusal(
        `No insight this time. ${cause} Your entry is saved, and this try didn't count.`
    );
}

export function useEntryInsight() {
    const help = useHelp();
    const consent = useAiConsent();
    const [isReady, setIsReady] = useState(false);
    useAnnounce(isReady ? "Your insight is ready" : null);
    const fetching = useAction(
        async (context, entry: JournalEntry) => {
            let hasOpenedCard = false;
            await fetchJournalInsight(context, entry.id, () => {
                hasOpenedCard ||= help.offerForModelFlag(entryText(entry));
            }).catch(explainFailure);
            setIsReady(!hasOpenedCard);
        },
        { inline: true }
    );

    return {
        consentRequest: consent.request,
        isThinking: fetching.isRunning,
        problem: fetching.problem,
        ask(entry: JournalEntry) {
            setIsReady(false);
            consent.ask(() => fetching.run(entry));
        },
    };
}
