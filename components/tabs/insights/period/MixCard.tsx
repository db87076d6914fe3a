import { MoodDonut } from "@/components/common/charts/MoodDonut";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import type { PeriodSummary } from "@/domain/insights/period";
import { describeMix } from "@/domain/insights/periodWording";

export function MixCard({ period }: { period: PeriodSummary }) {
    return (
        <TitledCard title="Mood mix" sentence={describeMix(period)}>
            <MoodDonut mix={period.mix} counts="day" />
        </TitledCard>
    );
}
