import { Scene } from "@/components/common/art/Scene";
import { EmptyState } from "@/components/common/states/EmptyState";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import type { CoachAvailability } from "@/hooks/coach/useCoachAvailability";
import { useIsLargeText } from "@/hooks/contexts";
import { PAUSED_WORDS } from "./pausedWords";

type Props = {
    state: CoachAvailability["state"] | "searching";
    onClearSearch: () => void;
};

export function NoConversations({ state, onClearSearch }: Props) {
    const isLargeText = useIsLargeText();

    if (state === "searching") {
        return (
            <EmptyState
                art={<Scene name="noConversationFound" />}
                title="No conversations match"
                message="Try fewer words, or different ones."
                action={{ label: "Clear the search", onPress: onClearSearch }}
            />
        );
    }
    if (state === "ready") {
        return (
            <EmptyState
                art={<Scene name="noConversations" />}
                title="Talk it through"
                message="Vent or untangle a worry with an AI coach."
            />
        );
    }
    return (
        <EmptyState
            art={!isLargeText && <Scene name="coachPaused" />}
            {...PAUSED_WORDS[state]}
        >
            <CalmShortcuts />
        </EmptyState>
    );
}
