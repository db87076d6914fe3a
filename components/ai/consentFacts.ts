import { colors } from "@/constants/colors";
import type { ConsentRequest } from "@/hooks/ai/useAiConsent";

const WHAT_LEAVES = {
    icon: "cloud-upload-outline",
    color: colors.sky,
    title: "What leaves this phone",
    detail: "For the coach: your conversation, what the coach remembers, and your average mood for each of the last 7 days. For a journal insight: that one entry.",
} as const;

const CARDS = {
    icon: "card-text-outline",
    color: colors.sky,
    title: "A card is sent with your message",
    detail: "Your notes, tags and answers otherwise stay on this phone. The words on a card leave it, exactly as you see them, and go again with your next messages in that conversation.",
} as const;

const NEVER_ON_A_CARD = {
    icon: "shield-check-outline",
    title: "Only what you add",
    detail: "The coach can't open your records. Health data and your safety plan are never on a card.",
} as const;

const FOR_ADULTS = {
    icon: "account-check-outline",
    color: colors.moon,
    title: "An AI, for adults",
    detail: "It is not a human or a therapist, and it can be wrong. AI companions may not be suitable for some minors, so you must be 18 or over.",
} as const;

const YOUR_CHOICE = {
    icon: "toggle-switch-outline",
    title: "Your choice",
    detail: "Everything else works without it, and you can turn it off in Settings.",
} as const;

/** What the user is told before they agree. */
export function consentFacts(
    { isForAi, isForCards }: ConsentRequest,
    modelProvider: string
) {
    const whoGetsIt = {
        icon: "server-security",
        color: colors.lilac,
        title: "Who gets it",
        detail: `Our server on Google's Firebase, which saves none of it, and ${modelProvider}, whose AI writes the answer and which may keep it for a time.`,
    } as const;
    if (!isForAi) return [CARDS, whoGetsIt, NEVER_ON_A_CARD];
    const cards = isForCards ? [CARDS] : [];
    return [WHAT_LEAVES, ...cards, whoGetsIt, FOR_ADULTS, YOUR_CHOICE];
}
