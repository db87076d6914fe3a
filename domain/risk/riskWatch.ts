import { assessRisk, type RiskAssessment } from "./assessRisk";

/** How far words that suggest risk may go: to the crisis card, only to the help link, or nowhere. */
export type HelpLevel = "card" | "link" | "none";

export const NO_RISK: RiskAssessment = { level: "none", isUrgent: false };

const assessTogether = (texts: string[]) => assessRisk(texts.join("\n\n"));

/**
 * Knows what is written on one screen, and decides when that calls for the
 * crisis card. Noting a text only stores it, so a keystroke costs nothing.
 */
export function createRiskWatch() {
    const fields = new Map<
        string,
        { text: string; firstText: string; help: HelpLevel }
    >();
    const alreadyAnswered = new Set<string>();

    const allTexts = () => [...fields.values()].map(field => field.text);

    function cardFor(ids: string[]): RiskAssessment | null {
        const risk = assessTogether(
            ids.flatMap(id => {
                const field = fields.get(id);
                return field?.help === "card" &&
                    !alreadyAnswered.has(field.text)
                    ? field.text
                    : [];
            })
        );
        return risk.level === "crisis" ? risk : null;
    }

    return {
        note(id: string, text: string, help: HelpLevel) {
            const firstText = fields.get(id)?.firstText ?? text;
            if (help === "none") fields.delete(id);
            else fields.set(id, { text, firstText, help });
        },

        /** The risk in everything on the screen. */
        assess: () => assessTogether(allTexts()),

        /**
         * The risk for which the card should open now. Null if there is none, or if
         * it has already opened for these words.
         */
        cardDue: () => cardFor([...fields.keys()]),

        /** The same words will not open the card again, so a false alarm costs one tap. */
        noteCardShown() {
            for (const text of allTexts()) alreadyAnswered.add(text);
        },

        /** Forgets a field. The card is due only for words written just now, never for rereading old ones. */
        leave(id: string): RiskAssessment | null {
            const field = fields.get(id);
            const due = field?.text === field?.firstText ? null : cardFor([id]);
            fields.delete(id);
            return due;
        },
    };
}
