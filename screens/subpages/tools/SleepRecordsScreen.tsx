import { StyleSheet, View } from "react-native";
import { Scene } from "@/components/common/art/Scene";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Row } from "@/components/common/rows/Row";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Loaded } from "@/components/common/states/Loaded";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { SafetyAnswers } from "@/components/tabs/tools/cbt/sleep/SafetyAnswers";
import { WindowList } from "@/components/tabs/tools/cbt/sleep/WindowList";
import { PagedRows } from "@/components/tabs/tools/PagedRows";
import { spacing } from "@/constants/layout";
import { describeNight, type Night } from "@/domain/cbt/sleep/night";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import { addDays } from "@/domain/dates/localDate";
import { useAllNights } from "@/hooks/cbt/useSleepDiary";
import { useSleepRecords } from "@/hooks/cbt/useSleepFacts";
import { useToday } from "@/hooks/contexts";
import type { ScreenProps } from "@/navigation/routes";

export function SleepRecordsScreen({
    navigation,
}: ScreenProps<"SleepRecords">) {
    const today = useToday();
    const records = useSleepRecords();
    const nights = useAllNights();

    const nightRow = (night: Night) => (
        <Row
            title={keepDatesWhole(
                formatDay(addDays(night.localDate, -1), today)
            )}
            detail={describeNight(night)}
            onPress={() =>
                navigation.navigate("SleepDiary", { morning: night.localDate })
            }
        />
    );

    return (
        <Screen fixed header={<PageHeader title="Sleep records" />}>
            <Loaded query={records}>
                {({ safetyAnswers, windows, standingWindow }) => (
                    <PagedRows
                        query={nights}
                        keyOf={night => night.localDate}
                        header={
                            <View style={styles.header}>
                                <SafetyAnswers answered={safetyAnswers} />
                                <WindowList
                                    windows={windows}
                                    standing={standingWindow}
                                />
                                {Boolean(nights.data?.length) && (
                                    <SectionTitle title="Nights" />
                                )}
                            </View>
                        }
                        empty={
                            <EmptyState
                                art={<Scene name="noNights" />}
                                title="Your sleep diary is empty"
                                action={{
                                    label: "Add last night",
                                    onPress: () =>
                                        navigation.navigate("SleepDiary"),
                                }}
                            />
                        }
                    >
                        {nightRow}
                    </PagedRows>
                )}
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.gap, marginBottom: spacing.sm },
});
