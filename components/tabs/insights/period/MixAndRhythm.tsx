import type { PeriodSummary } from "../../../../domain/insights/period";
import {
    describeMix,
    describeRhythm,
} from "../../../../domain/insights/periodWording";
import { MoodDonut } from "../../../common/charts/MoodDonut";
import { WeekdayBars } from "../../../common/charts/WeekdayBars";
import { TitledCard } from "../TitledCard";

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
