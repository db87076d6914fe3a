import { StyleSheet } from "react-native";
import { Notice } from "@/components/common/card/Notice";
import { Screen } from "@/components/common/screen/Screen";
import { Spinner } from "@/components/common/states/Spinner";
import { ClearOfToasts } from "@/components/common/toast/ClearOfToasts";
import { CalmShortcuts } from "@/components/crisis/CalmShortcuts";
import { NextStepSheet } from "@/components/nextStep/NextStepSheet";
import { AskCard } from "@/components/tabs/home/AskCard";
import { HomePond } from "@/components/tabs/home/pond/HomePond";
import { StreakRow } from "@/components/tabs/home/streak/StreakRow";
import { SuggestionCard } from "@/components/tabs/home/SuggestionCard";
import { TodayCard } from "@/components/tabs/home/TodayCard";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { isHardMood } from "@/domain/mood/moodScale";
import { useHome } from "@/hooks/home/useHome";
import { useReminderTap } from "@/hooks/reminder/useReminderTap";

/** The cards and the tab bar. A suggestion's room is always kept, so the pond stays still when one comes or goes. */
const CARDS_HEIGHT = 420;

export function HomeTab() {
    const { data, isHardMoment, morningAfter, suggestion, ...home } = useHome();
    const latest = data?.checkIns[0];
    const moodToday = latest?.mood;
    const isHelpFirst = isHardMoment || isHardMood(moodToday);
    useReminderTap();

    return (
        <Screen tab fullBleed contentStyle={styles.content}>
            <HomePond
                data={data}
                isHardMoment={isHardMoment}
                morningAfter={morningAfter}
                roomBelow={CARDS_HEIGHT}
            />
            <ClearOfToasts ifRoom style={styles.cards}>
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
            </ClearOfToasts>
            <NextStepSheet />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: 0 },
    loading: { height: CARDS_HEIGHT / 2 },
    cards: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
});
