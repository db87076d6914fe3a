import { Notice } from "@/components/common/card/Notice";
import { Loaded } from "@/components/common/states/Loaded";
import { comparedDays, compareWeeks } from "@/domain/cbt/sleep/diary";
import { useSleepDiary } from "@/hooks/cbt/useSleepDiary";
import { useToday } from "@/hooks/contexts";
import { WeekComparison } from "./WeekComparison";
import { WeekSummary } from "./WeekSummary";

export function SleepComparison() {
    const query = useSleepDiary(comparedDays(useToday()));
    return (
        <Loaded query={query}>
            {diary => {
                const weeks = compareWeeks(diary);
                return weeks ? (
                    <WeekComparison {...weeks} />
                ) : (
                    <>
                        <Notice message="Comparing takes 14 nights in your diary. Until then, ask yourself whether bedtime feels different from when you began." />
                        <WeekSummary diary={diary} />
                    </>
                );
            }}
        </Loaded>
    );
}
