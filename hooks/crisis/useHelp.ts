import { createContext, use, useEffect, useId } from "react";
import type { RiskAssessment } from "@/domain/risk/assessRisk";
import { type HelpLevel, NO_RISK } from "@/domain/risk/riskWatch";
import { useProvided } from "@/hooks/contexts";
import type { Routes } from "@/navigation/routes";

/** What a screen can do about the words on it. `HelpProvider` gives each screen its own. */
export type Help = {
    /** The risk in everything that is written on the screen now. */
    assess(): RiskAssessment;
    /**
     * Opens the crisis card if the words on screen suggest a crisis and it has not
     * yet opened for them. Returns whether it did. Call it first when the user
     * saves or moves on, before anything that can fail.
     */
    offer(): boolean;
    /** Opens the crisis card, whatever is written. For a message that is `heldBack`, the card can still send it. */
    openCard(
        risk: RiskAssessment,
        heldBack?: Omit<Routes["CrisisBeforeSending"], "isUrgent">
    ): void;
    /**
     * Call it when the model flags risk in the text `sent`. It opens the card,
     * unless the risk phrases already did for that text, and returns whether it
     * did. `earlier` is the risk in what was said before, which can make the card
     * urgent.
     */
    offerForModelFlag(sent: string, earlier?: RiskAssessment): boolean;
    /** If the card covers this screen, closes the screen beneath it. It says whether it did. */
    closeBehindCard(): boolean;
    /** These two are for `useWatchedText`. */
    note(id: string, text: string, level: HelpLevel): void;
    leave(id: string): void;
};

export const HelpContext = createContext<Help | null>(null);
export const RiskContext = createContext(NO_RISK);

export const useHelp = () => useProvided(HelpContext);

/** The risk in what is written on this screen, as of the last pause in typing. */
export const useRisk = () => use(RiskContext);

/** Has a text watched for risk for as long as it is on screen. Every `Field` does this by itself. */
export function useWatchedText(text: string, level: HelpLevel = "card") {
    // The lock screen and the other gates are outside the navigator, so there
    // `help` is null.
    const help = use(HelpContext);
    const id = useId();
    useEffect(() => help?.note(id, text, level), [help, id, text, level]);
    useEffect(() => () => help?.leave(id), [help, id]);
}
