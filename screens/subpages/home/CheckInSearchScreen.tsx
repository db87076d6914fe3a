import { StyleSheet, View } from "react-native";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { SearchField } from "@/components/common/field/SearchField";
import { PageHeader } from "@/components/common/header/PageHeader";
import { SearchedList } from "@/components/common/rows/SearchedList";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Loaded } from "@/components/common/states/Loaded";
import { Text } from "@/components/common/text/Text";
import { CheckInCard } from "@/components/tabs/home/history/CheckInCard";
import { SearchFilters } from "@/components/tabs/home/history/SearchFilters";
import { spacing } from "@/constants/layout";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import { useToday } from "@/hooks/contexts";
import { useCheckInSearch } from "@/hooks/history/useCheckInSearch";
import type { ScreenProps } from "@/navigation/routes";

export function CheckInSearchScreen({
    route,
    navigation,
}: ScreenProps<"CheckInSearch">) {
    const today = useToday();
    const { filter, results, isFiltered, change, clear } = useCheckInSearch(
        route.params?.tagId
    );
    const found = results.isError ? [] : results.data;
    const nothing = isFiltered
        ? {
              title: "No check-ins match",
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
                label="Search notes"
                value={filter.words}
                onChangeText={words => change({ words })}
            />
            <SearchedList
                search={filter.words}
                data={found}
                keyExtractor={checkIn => checkIn.id}
                renderItem={({ item, index }) => (
                    <View style={styles.result}>
                        {found?.[index - 1]?.localDate !== item.localDate && (
                            <Text
                                variant="strong"
                                role="heading"
                                style={styles.day}
                            >
                                {keepDatesWhole(
                                    formatDay(item.localDate, today)
                                )}
                            </Text>
                        )}
                        <CheckInCard checkIn={item} />
                    </View>
                )}
                ListHeaderComponent={
                    <SearchFilters filter={filter} onChange={change} />
                }
                ListEmptyComponent={
                    <Loaded query={results}>
                        {() => (
                            <EmptyState
                                art={<FrogOnPad pose="okay" icon="magnify" />}
                                {...nothing}
                            />
                        )}
                    </Loaded>
                }
                onEndReached={results.loadMore}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    result: { paddingBottom: spacing.sm },
    day: { paddingVertical: spacing.sm },
});
