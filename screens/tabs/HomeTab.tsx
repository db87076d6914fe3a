import { StyleSheet, View } from "react-native";
import { Screen } from "../../components/common/screen/Screen";
import { Loaded } from "../../components/common/states/Loaded";
import { CalmShortcuts } from "../../components/crisis/CalmShortcuts";
import { Pond } from "../../components/pond/Pond";
import { AskCard } from "../../components/tabs/home/AskCard";
import { HomeHeader } from "../../components/tabs/home/HomeHeader";
import { BackupOffer } from "../../components/tabs/home/offers/BackupOffer";
import { BreathingOffer } from "../../components/tabs/home/offers/BreathingOffer";
import { ReportOffer } from "../../components/tabs/home/offers/ReportOffer";
import { StreakCard } from "../../components/tabs/home/StreakCard";
import { TodayCard } from "../../components/tabs/home/TodayCard";
import { spacing } from "../../constants/layout";
import { frogWords } from "../../domain/home/homeWords";
import { milestonesWithin } from "../../domain/streak/milestones";
import { useTextScale } from "../../hooks/app/contexts";
import { useHome } from "../../hooks/home/useHome";
import { useReminderTap } from "../../hooks/reminder/useReminderTap";

export function HomeTab() {
    const home = useHome();
    const textScale = useTextScale();
    const streak = home.data?.streak;
    const latest = home.data?.checkIns[0];
    useReminderTap();

    return (
        <Screen tab fullBleed contentStyle={styles.content}>
            <Pond
                pose={latest?.mood ?? "good"}
                fireflies={streak?.length ?? 0}
                lilies={milestonesWithin(streak?.best ?? 0).length}
                words={streak && frogWords(streak, latest?.mood)}
                roomBelow={396}
                minHeight={310 * textScale}
            >
                <HomeHeader />
            </Pond>
            <View style={styles.cards}>
                <Loaded query={home}>
                    {data => (
                        <>
                            {latest ? (
                                <TodayCard
                                    latest={latest}
                                    count={data.checkIns.length}
                                />
                            ) : (
                                <AskCard isNew={data.isNew} />
                            )}
                            <BreathingOffer />
                            <StreakCard
                                streak={data.streak}
                                week={data.week}
                                today={data.today}
                            />
                        </>
                    )}
                </Loaded>
                <CalmShortcuts />
                <ReportOffer />
                <BackupOffer />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: 0 },
    cards: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
});
