import { MoodDonut } from "@/components/common/charts/MoodDonut";
import { WeekdayBars } from "@/components/common/charts/WeekdayBars";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import type { PeriodSummary } from "@/domain/insights/period";
import { describeMix, describeRhythm } from "@/domain/insights/periodWording";

type Props = { period: PeriodSummary };

export function MixAndRhythm({ period }: Props) {
    return (
        <>
            <TitledCard title="Mood mix" sentence={describeMix(period)}>
                <MoodDonut mix={period.mix} />
            </TitledCard>
            <TitledCard
                title="Weekday rhythm"
                sentence={describeRhythm(period)}
            >
                <WeekdayBars days={period.weekdays} showsAverages />
            </TitledCard>
        </>
    );
}
