import type { JournalType } from "@/domain/entities/journalEntry";
import { colors } from "./colors";
import type { IconName } from "./icons";

type Look = {
    label: string;
    plural: string;
    color: string;
    icon: IconName;
    placeholder: string;
};

export const journalTypes: Record<JournalType, Look> = {
    gratitude: {
        label: "Gratitude",
        plural: "Gratitude",
        color: colors.moon,
        icon: "heart-outline",
        placeholder: "Something good, however small…",
    },
    reflection: {
        label: "Reflection",
        plural: "Reflection",
        color: colors.lilac,
        icon: "weather-night",
        placeholder: "Whatever is on your mind…",
    },
    goal: {
        label: "Goal",
        plural: "Goals",
        color: colors.mint,
        icon: "sprout-outline",
        placeholder: "What you'd like, and why it matters…",
    },
};
