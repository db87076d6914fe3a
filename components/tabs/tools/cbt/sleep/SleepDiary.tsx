import { LeaveUnsavedDialog } from "@/components/common/overlay/LeaveUnsavedDialog";
import { Loaded } from "@/components/common/states/Loaded";
import { Pager } from "@/components/tabs/tools/cbt/parts/Pager";
import { UnsavedNotice } from "@/components/tabs/tools/cbt/parts/UnsavedNotice";
import { RECENT_DAYS, usualTimes } from "@/domain/cbt/sleep/diary";
import { formatDate, keepDatesWhole } from "@/domain/dates/format";
import { addDays } from "@/domain/dates/localDate";
import { useNightEditor } from "@/hooks/cbt/useNightEditor";
import { useSleepDiary } from "@/hooks/cbt/useSleepDiary";
import { NightForm } from "./NightForm";
import { WeekSummary } from "./WeekSummary";

export function SleepDiary() {
    const diary = useSleepDiary();
    const { age, shown, ...editor } = useNightEditor(diary.data);
    const { morning } = shown;

    return (
        <>
            <Loaded query={diary}>
                {nights => (
                    <>
                        <Pager
                            thing="night"
                            title={
                                age === 0
                                    ? "Last night"
                                    : `${formatDate(addDays(morning, -1), "weekday")} night`
                            }
                            detail={`To the morning of ${keepDatesWhole(formatDate(morning, "short"))}`}
                            age={age}
                            count={RECENT_DAYS}
                            onChange={editor.turnTo}
                        />
                        {editor.isUnsaved && (
                            <UnsavedNotice onRetry={editor.retry} />
                        )}
                        <NightForm
                            key={morning}
                            value={shown}
                            usual={usualTimes(nights)}
                            onChange={editor.change}
                        />
                        <WeekSummary diary={nights} />
                    </>
                )}
            </Loaded>
            <LeaveUnsavedDialog guard={editor.guard} />
        </>
    );
}
