import { Notice } from "@/components/common/card/Notice";
import { Loaded } from "@/components/common/states/Loaded";
import { compareWeeks } from "@/domain/cbt/sleep/diary";
import { useSleepDiary } from "@/hooks/cbt/useSleepDiary";
import { WeekComparison } from "./WeekComparison";
import { WeekSummary } from "./WeekSummary";

/** Far enough back for a slow run through the programme, but not for an earlier one. */
const DAYS_COMPARED = 120;

export function SleepComparison() {
    const query = useSleepDiary(DAYS_COMPARED);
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
