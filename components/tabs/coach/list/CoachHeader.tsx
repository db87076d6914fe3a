import { useNavigation } from "@react-navigation/native";
import { FREE_CONVERSATIONS_PER_DAY } from "../../../../domain/relay/limits";
import { useIsLargeText } from "../../../../hooks/app/contexts";
import { IconButton } from "../../../common/buttons/IconButton";
import { TabHeader } from "../../../common/header/TabHeader";

type Props = {
    conversationsLeft: number | undefined;
    isSearching: boolean;
    onToggleSearch: () => void;
};

export function CoachHeader({
    conversationsLeft,
    isSearching,
    onToggleSearch,
}: Props) {
    const navigation = useNavigation();
    const words = useIsLargeText() ? "left today" : "conversations left today";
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
