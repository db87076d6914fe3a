import { StyleSheet } from "react-native";
import { Scene } from "@/components/common/art/Scene";
import { LongList } from "@/components/common/rows/LongList";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Loaded } from "@/components/common/states/Loaded";
import { spacing } from "@/constants/layout";
import { useWeeks } from "@/hooks/reports/useWeeks";
import { ThisWeekCard } from "./ThisWeekCard";
import { WeekCard } from "./WeekCard";

export function WeekList() {
    const weeks = useWeeks();
    return (
        <LongList
            tabIndex={0}
            data={weeks.isError ? [] : weeks.data}
            keyExtractor={week => week.report.weekStart}
            renderItem={({ item }) => <WeekCard week={item} />}
            ListHeaderComponent={ThisWeekCard}
            ListEmptyComponent={
                <Loaded query={weeks}>
                    {() => (
                        <EmptyState
                            art={<Scene name="noReports" />}
                            title="No reports yet"
                            message="Each Monday brings a look back at your week: its moods, its best days and what you did for yourself."
                        />
                    )}
                </Loaded>
            }
            onEndReached={weeks.loadMore}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: spacing.gap },
});
