import { LeaveUnsavedDialog } from "@/components/common/overlay/LeaveUnsavedDialog";
import { Loaded } from "@/components/common/states/Loaded";
import { Pager } from "@/components/tabs/tools/cbt/parts/Pager";
import { UnsavedNotice } from "@/components/tabs/tools/cbt/parts/UnsavedNotice";
import { RECENT_DAYS, usualTimes } from "@/domain/cbt/sleep/diary";
import { formatDate, keepDatesWhole } from "@/domain/dates/format";
import { addDays, lastDays, type LocalDate } from "@/domain/dates/localDate";
import { useNightEditor } from "@/hooks/cbt/useNightEditor";
import { useRecentMornings, useSleepDiary } from "@/hooks/cbt/useSleepDiary";
import { NightForm } from "./NightForm";
import { WeekSummary } from "./WeekSummary";

type Props = {
    /** Shows one night, of any age, in place of the recent ones. */
    onlyMorning?: LocalDate;
};

export function SleepDiary({ onlyMorning }: Props) {
    const recent = useRecentMornings();
    const mornings = onlyMorning ? lastDays(1, onlyMorning) : recent;
    const diary = useSleepDiary(mornings);
    const { age, shown, ...editor } = useNightEditor(mornings, diary.data);
    const morning = shown.localDate;
    const day = formatDate(morning, onlyMorning ? "medium" : "short");

    return (
        <>
            <Loaded query={diary}>
                {nights => (
                    <>
                        <Pager
                            thing="night"
                            title={
                                morning === recent.to
                                    ? "Last night"
                                    : `${formatDate(addDays(morning, -1), "weekday")} night`
                            }
                            detail={`To the morning of ${keepDatesWhole(day)}`}
                            age={age}
                            count={onlyMorning ? 1 : RECENT_DAYS}
                            onChange={editor.turnTo}
                        />
                        {editor.isUnsaved && (
                            <UnsavedNotice onRetry={editor.retry} />
                        )}
                        <NightForm
                            key={morning}
                            night={shown}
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
