import { StyleSheet } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Chip } from "@/components/common/chip/Chip";
import { TabHeader } from "@/components/common/header/TabHeader";
import { Screen } from "@/components/common/screen/Screen";
import { Loaded } from "@/components/common/states/Loaded";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { ExperimentsLink } from "@/components/tabs/insights/experiments/ExperimentsLink";
import { FullInsights } from "@/components/tabs/insights/FullInsights";
import { LockedInsights } from "@/components/tabs/insights/LockedInsights";
import { NoCheckIns } from "@/components/tabs/insights/NoCheckIns";
import { PeriodChoice } from "@/components/tabs/insights/period/PeriodChoice";
import { TrendCard } from "@/components/tabs/insights/period/TrendCard";
import { spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";
import { useInsights } from "@/hooks/insights/useInsights";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";

export function InsightsTab() {
    const {
        isUnlocked,
        chosenLength,
        period,
        hasChart,
        patterns,
        chooseLength,
        areReportsLocked,
        openReports,
    } = useInsights();
    // Large text leaves the header room for only its title and an icon.
    const hasRoom = !useIsLargeText();
    const isNarrow = useIsNarrow();
    const reports = {
        label: "Weekly reports",
        icon: "email-open-heart-outline",
        onPress: openReports,
    } as const;
    const lengths = period.data && (
        <PeriodChoice
            value={chosenLength ?? period.data.length}
            onChange={chooseLength}
            style={hasRoom && styles.pinned}
        />
    );
    const header = (
        <>
            <TabHeader
                title="Insights"
                right={
                    hasRoom && !isNarrow ? (
                        <Chip
                            {...reports}
                            icon={
                                areReportsLocked ? "lock-outline" : reports.icon
                            }
                        />
                    ) : (
                        <IconButton filled {...reports} />
                    )
                }
            />
            {hasRoom && lengths}
        </>
    );

    return (
        <Screen
            tab
            header={header}
            footer={!isUnlocked && period.data && <CalmShortcuts />}
        >
            {!hasRoom && lengths}
            <Loaded query={period}>
                {recent =>
                    recent ? (
                        <>
                            <TrendCard
                                period={recent}
                                showsChange={isUnlocked}
                            />
                            <Loaded query={patterns}>
                                {report =>
                                    isUnlocked ? (
                                        <FullInsights
                                            period={recent}
                                            report={report}
                                            hasChart={hasChart}
                                        />
                                    ) : (
                                        <>
                                            <LockedInsights
                                                period={recent}
                                                report={report}
                                            />
                                            <ExperimentsLink />
                                        </>
                                    )
                                }
                            </Loaded>
                        </>
                    ) : (
                        // The tab may have been read before the first check-in.
                        !period.isStale && <NoCheckIns />
                    )
                }
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({
    pinned: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
