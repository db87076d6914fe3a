import { StyleSheet, View } from "react-native";
import { Notice } from "@/components/common/card/Notice";
import { Screen } from "@/components/common/screen/Screen";
import { Spinner } from "@/components/common/states/Spinner";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { NextStepSheet } from "@/components/nextStep/NextStepSheet";
import { AskCard } from "@/components/tabs/home/AskCard";
import { HomeHeader } from "@/components/tabs/home/HomeHeader";
import { Pond } from "@/components/tabs/home/pond/Pond";
import { StreakRow } from "@/components/tabs/home/streak/StreakRow";
import { SuggestionCard } from "@/components/tabs/home/SuggestionCard";
import { TodayCard } from "@/components/tabs/home/TodayCard";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { frogWords } from "@/domain/home/homeWords";
import { isHardMood } from "@/domain/mood/moodScale";
import { milestonesWithin } from "@/domain/streak/milestones";
import { useTextScale } from "@/hooks/contexts";
import { useHome } from "@/hooks/home/useHome";
import { useReminderTap } from "@/hooks/reminder/useReminderTap";

/** The cards and the tab bar. A suggestion's room is always kept, so the pond stays still when one comes or goes. */
const CARDS_HEIGHT = 420;
const HEADER_AND_WORDS = 156;
/** The header and the frog's words stop growing at this text size. */
const MOST_SCALE = 1.2;

export function HomeTab() {
    const { data, isHardMoment, morningAfter, suggestion, ...home } = useHome();
    const textScale = useTextScale();
    const streak = data?.streak;
    const latest = data?.checkIns[0];
    const moodToday = latest?.mood;
    const isHelpFirst = isHardMoment || isHardMood(moodToday);
    const isQuiet =
        home.isPending ||
        morningAfter !== null ||
        (isHardMoment && !isHardMood(moodToday));
    useReminderTap();

    return (
        <Screen tab fullBleed contentStyle={styles.content}>
            <Pond
                pose={isQuiet ? "calm" : (moodToday ?? "good")}
                fireflies={streak?.length ?? 0}
                lilies={milestonesWithin(streak?.best ?? 0).length}
                words={
                    streak &&
                    frogWords(streak, { moodToday, isHardMoment, morningAfter })
                }
                roomBelow={CARDS_HEIGHT}
                headroom={HEADER_AND_WORDS * Math.min(textScale, MOST_SCALE)}
            >
                <HomeHeader />
            </Pond>
            <View style={styles.cards}>
                {isHelpFirst && <CalmShortcuts />}
                {home.isError && (
                    <Notice
                        icon="alert-circle"
                        color={colors.rose}
                        message="Today didn't load. Your records are still on this phone."
                        action={{
                            label: "Try again",
                            onPress: () => void home.refetch(),
                        }}
                    />
                )}
                {home.isPending && <Spinner style={styles.loading} />}
                {data && (
                    <>
                        {latest ? (
                            <TodayCard
                                latest={latest}
                                checkIns={data.checkIns}
                                allTags={data.tags}
                                allAmounts={data.amounts}
                            />
                        ) : (
                            <AskCard isNew={data.firstCheckInOn === null} />
                        )}
                        {suggestion && (
                            <SuggestionCard
                                suggestion={suggestion}
                                today={data.today}
                            />
                        )}
                        <StreakRow
                            streak={data.streak}
                            days={data.fortnight}
                            today={data.today}
                            hasShortcuts={!isHelpFirst}
                        />
                    </>
                )}
            </View>
            <NextStepSheet />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: 0 },
    loading: { height: CARDS_HEIGHT / 2 },
    cards: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
});
