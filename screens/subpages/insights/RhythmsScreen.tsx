import { WeekdayBars } from "@/components/common/charts/WeekdayBars";
import { GoodDayBars } from "@/components/tabs/insights/period/GoodDayBars";
import { LongViewPage } from "@/components/tabs/insights/period/LongViewPage";
import { MonthBars } from "@/components/tabs/insights/period/MonthBars";
import { PageAnswer } from "@/components/tabs/insights/period/PageAnswer";
import { RhythmCard } from "@/components/tabs/insights/period/RhythmCard";
import { describeDaysBehind } from "@/domain/insights/dayGroup";
import {
    describeRhythms,
    leadingRhythm,
} from "@/domain/patterns/rhythms/rhythmWording";
import { RHYTHM_RULES } from "@/domain/patterns/rhythms/rules";
import { countOf } from "@/domain/text/wording";
import { useLongView } from "@/hooks/insights/useLongView";

export function RhythmsScreen() {
    return (
        <LongViewPage title="Rhythms" query={useLongView()}>
            {({ dayCount, rhythms, weekdays, timesOfDay, months }) => {
                const words = describeRhythms(rhythms);
                const headline = leadingRhythm(rhythms);
                const hasBoth = timesOfDay.some(({ days }) => days > 0);
                const hasMonths =
                    months.filter(({ days }) => days > 0).length > 1;
                return (
                    <>
                        <PageAnswer
                            title={headline}
                            detail={`From all your check-ins, on ${countOf(dayCount, "day")}. A rhythm is named only when it is unlikely to be chance.`}
                        />
                        <RhythmCard
                            headline={headline}
                            subject="Weekdays and weekends"
                            words={words.weekend}
                            basis={describeDaysBehind(weekdays)}
                        >
                            <WeekdayBars days={weekdays} showsAverages />
                        </RhythmCard>
                        <RhythmCard
                            headline={headline}
                            subject="Mornings and evenings"
                            words={words.evening}
                            basis={
                                hasBoth
                                    ? "Only days with both are counted."
                                    : undefined
                            }
                        >
                            <GoodDayBars
                                groups={timesOfDay}
                                minDays={RHYTHM_RULES.evening.minDaysWithBoth}
                            />
                        </RhythmCard>
                        {hasMonths && (
                            <RhythmCard
                                headline={headline}
                                subject="Seasons"
                                words={words.season}
                                basis={describeDaysBehind(months)}
                            >
                                <MonthBars months={months} />
                            </RhythmCard>
                        )}
                    </>
                );
            }}
        </LongViewPage>
    );
}
