import { useNavigation } from "@react-navigation/native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { TabHeader } from "@/components/common/header/TabHeader";
import { FREE_CONVERSATIONS_PER_DAY } from "@/domain/relay/limits";
import { useTextRoom } from "@/hooks/layout/useTextRoom";

type Props = {
    conversationsLeft: number | undefined;
    isSearching: boolean;
    onToggleSearch: () => void;
};

const WIDTH_FOR_ALL_WORDS = 360;

export function CoachHeader({
    conversationsLeft,
    isSearching,
    onToggleSearch,
}: Props) {
    const navigation = useNavigation();
    const room = useTextRoom();
    const words =
        room < WIDTH_FOR_ALL_WORDS ? "left today" : "conversations left today";
    return (
        <TabHeader
            title="Coach"
            subtitle={
                conversationsLeft === undefined
                    ? undefined
                    : `${conversationsLeft} of ${FREE_CONVERSATIONS_PER_DAY} ${words}`
            }
            right={
                <>
                    <IconButton
                        filled
                        icon="thought-bubble-outline"
                        label="What the coach remembers"
                        onPress={() => navigation.navigate("CoachMemory")}
                    />
                    <IconButton
                        filled
                        icon={isSearching ? "close" : "magnify"}
                        label={
                            isSearching
                                ? "Close search"
                                : "Search conversations"
                        }
                        onPress={onToggleSearch}
                    />
                </>
            }
        />
    );
}
