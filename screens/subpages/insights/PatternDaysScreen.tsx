import { StyleSheet } from "react-native";
import { Scene } from "@/components/common/art/Scene";
import { Card } from "@/components/common/card/Card";
import { PageHeader } from "@/components/common/header/PageHeader";
import { LongList } from "@/components/common/rows/LongList";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { DayLink } from "@/components/tabs/insights/DayLink";
import { LoadedPattern } from "@/components/tabs/insights/patterns/page/LoadedPattern";
import { spacing } from "@/constants/layout";
import {
    daysBehind,
    daysTitle,
    describeReading,
} from "@/domain/patterns/report/evidence";
import type { ScreenProps } from "@/navigation/routes";

export function PatternDaysScreen({ route }: ScreenProps<"PatternDays">) {
    return (
        <LoadedPattern id={route.params.id}>
            {(pattern, table) => (
                <Screen
                    fixed
                    header={<PageHeader title={daysTitle(pattern)} />}
                >
                    <LongList
                        data={daysBehind(pattern, table).reverse()}
                        keyExtractor={day => day.date}
                        renderItem={({ item }) => (
                            <Card style={styles.day}>
                                <DayLink
                                    date={item.date}
                                    average={item.mood}
                                    note={describeReading(pattern, item)}
                                />
                            </Card>
                        )}
                        ListEmptyComponent={
                            <EmptyState
                                art={<Scene name="nothingToCompare" />}
                                title="No days to show"
                            />
                        }
                    />
                </Screen>
            )}
        </LoadedPattern>
    );
}

const styles = StyleSheet.create({
    day: { marginBottom: spacing.sm, paddingVertical: spacing.sm },
});
