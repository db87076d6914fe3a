import { GoodDayBars } from "@/components/tabs/insights/period/GoodDayBars";
import { LongViewPage } from "@/components/tabs/insights/period/LongViewPage";
import { PageAnswer } from "@/components/tabs/insights/period/PageAnswer";
import { RhythmCard } from "@/components/tabs/insights/period/RhythmCard";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import { compareGroups } from "@/domain/insights/dayGroup";
import { MIN_DAYS_IN_YEAR } from "@/domain/insights/years";
import { describeRhythms } from "@/domain/patterns/rhythms/rhythmWording";
import { useLongView } from "@/hooks/insights/useLongView";

export function YearsScreen() {
    return (
        <LongViewPage title="Year against year" query={useLongView()}>
            {({ years, yearsStory, rhythms }) => (
                <>
                    {yearsStory && (
                        <PageAnswer
                            title={yearsStory.title}
                            detail={compareGroups(
                                yearsStory.one,
                                yearsStory.other
                            )}
                        />
                    )}
                    <TitledCard
                        title="Good days, and average mood"
                        sentence={
                            years.some(({ days }) => days < MIN_DAYS_IN_YEAR)
                                ? `A year with under ${MIN_DAYS_IN_YEAR} days is grey, and is not compared.`
                                : undefined
                        }
                    >
                        <GoodDayBars
                            groups={[...years].reverse()}
                            minDays={MIN_DAYS_IN_YEAR}
                        />
                    </TitledCard>
                    <RhythmCard
                        subject="The last two full years"
                        headline={yearsStory?.title}
                        words={describeRhythms(rhythms).year}
                    />
                </>
            )}
        </LongViewPage>
    );
}
