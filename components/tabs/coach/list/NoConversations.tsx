import { FrogOnPad } from "../../../common/art/FrogOnPad";
import { EmptyState } from "../../../common/states/EmptyState";

type Props = { isSearching: boolean };

export function NoConversations({ isSearching }: Props) {
    return isSearching ? (
        <EmptyState
            art={<FrogOnPad pose="okay" icon="magnify" />}
            title="No conversations match"
            message="Try fewer words, or different ones."
        />
    ) : (
        <EmptyState
            art={<FrogOnPad pose="good" icon="chat-processing" />}
            title="Talk it through"
            message="Vent, untangle a worry or plan a small step with an AI coach that remembers what helps you."
        />
    );
}
