import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { SearchField } from "@/components/common/field/SearchField";
import { Screen } from "@/components/common/screen/Screen";
import { Loaded } from "@/components/common/states/Loaded";
import { CoachHeader } from "@/components/tabs/coach/list/CoachHeader";
import { CoachWelcome } from "@/components/tabs/coach/list/CoachWelcome";
import { ConversationList } from "@/components/tabs/coach/list/ConversationList";
import { NoConversations } from "@/components/tabs/coach/list/NoConversations";
import { useCoachAvailability } from "@/hooks/coach/useCoachAvailability";
import { useConversationList } from "@/hooks/coach/useConversationList";
import { useNewConversation } from "@/hooks/coach/useNewConversation";

export function CoachTab() {
    const { list, search, setSearch } = useConversationList();
    const { state, conversationsLeft } = useCoachAvailability();
    const startNew = useNewConversation();
    const isSearching = search !== null;
    const welcome = isSearching ? null : <CoachWelcome state={state} />;

    return (
        <Screen
            tab
            fixed
            header={
                <CoachHeader
                    conversationsLeft={conversationsLeft}
                    isSearching={isSearching}
                    onToggleSearch={() => setSearch(isSearching ? null : "")}
                />
            }
            footer={
                !isSearching && (
                    <Button label="New conversation" onPress={startNew} />
                )
            }
        >
            {isSearching && (
                <SearchField
                    autoFocus
                    label="Search your conversations"
                    value={search}
                    onChangeText={setSearch}
                />
            )}
            {list.data?.length && !list.isError ? (
                <ConversationList
                    search={search ?? ""}
                    conversations={list.data}
                    header={welcome}
                    onEndReached={list.loadMore}
                />
            ) : (
                <ScrollView
                    tabIndex={0}
                    keyboardShouldPersistTaps="handled"
                    showsVerticalScrollIndicator={false}
                    contentContainerStyle={styles.empty}
                >
                    <Loaded query={list}>
                        {() => (
                            <NoConversations
                                state={search?.trim() ? "searching" : state}
                                onClearSearch={() => setSearch(null)}
                            />
                        )}
                    </Loaded>
                </ScrollView>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    empty: { flexGrow: 1 },
});
