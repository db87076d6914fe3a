import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Scene } from "@/components/common/art/Scene";
import { SearchField } from "@/components/common/field/SearchField";
import { PageHeader } from "@/components/common/header/PageHeader";
import { SearchedList } from "@/components/common/rows/SearchedList";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Loaded } from "@/components/common/states/Loaded";
import { FoundCount } from "@/components/search/FoundCount";
import { FoundDayLink } from "@/components/search/FoundDayLink";
import { SearchFilters } from "@/components/search/SearchFilters";
import { RecordRow } from "@/components/tabs/home/history/RecordRow";
import { spacing } from "@/constants/layout";
import { keyOf } from "@/domain/history/dayRecord";
import { isFiltered } from "@/domain/search/searchFilter";
import { useSearch } from "@/hooks/search/useSearch";
import type { ScreenProps } from "@/navigation/routes";

export function SearchScreen({
    route: { params },
    navigation,
}: ScreenProps<"Search">) {
    const { filter, words, days, found, change, clear } = useSearch(
        params?.filter
    );
    // Each day's date, followed by its records.
    const items = useMemo(
        () => days.data?.flatMap(day => [day.date, ...day.rows]),
        [days.data]
    );
    const nothing = isFiltered(filter)
        ? {
              title: "Nothing matches",
              action: { label: "Clear the search", onPress: clear },
          }
        : {
              title: "Nothing to search yet",
              action: {
                  label: "Check in",
                  onPress: () => navigation.navigate("CheckIn"),
              },
          };

    return (
        <Screen fixed header={<PageHeader title="Search" />}>
            <SearchField
                autoFocus={params?.opensKeyboard}
                label="Search check-ins and entries"
                value={filter.words}
                onChangeText={typed => change({ words: typed })}
            />
            <SearchedList
                search={words}
                data={days.isError ? [] : items}
                keyExtractor={item =>
                    typeof item === "string" ? item : keyOf(item)
                }
                getItemType={item =>
                    typeof item === "string" ? "date" : item.kind
                }
                renderItem={({ item }) =>
                    typeof item === "string" ? (
                        <FoundDayLink date={item} />
                    ) : (
                        <View style={styles.result}>
                            <RecordRow row={item} search={words} />
                        </View>
                    )
                }
                ListHeaderComponent={
                    <>
                        <SearchFilters
                            filter={filter}
                            found={found}
                            onChange={change}
                        />
                        {found && <FoundCount found={found} />}
                    </>
                }
                ListEmptyComponent={
                    <Loaded query={days}>
                        {() => (
                            <EmptyState
                                art={<Scene name="noRecordFound" />}
                                {...nothing}
                            />
                        )}
                    </Loaded>
                }
                onEndReached={days.loadMore}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    result: { paddingBottom: spacing.sm },
});
