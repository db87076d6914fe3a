import { useState } from "react";
import { RECENT_DAYS, usualTimes } from "../../../domain/cbt/sleep/diary";
import { formatDate, keepDatesWhole } from "../../../domain/dates/format";
import { addDays } from "../../../domain/dates/localDate";
import { useToday } from "../../../hooks/app/contexts";
import { useSleepDiary } from "../../../hooks/cbt/useSleepDiary";
import { Loaded } from "../../common/states/Loaded";
import { Pager } from "../parts/Pager";
import { NightForm } from "./NightForm";
import { WeekSummary } from "./WeekSummary";

export function SleepDiary() {
    const today = useToday();
    const diary = useSleepDiary();
    const [age, setAge] = useState(0);
    const morning = addDays(today, -age);

    return (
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
                        onChange={setAge}
                    />
                    <NightForm
                        key={morning}
                        initial={
                            nights.find(each => each.morning === morning) ?? {
                                morning,
                                night: {},
                            }
                        }
                        usual={usualTimes(nights)}
                    />
                    <WeekSummary diary={nights} />
                </>
            )}
        </Loaded>
    );
}
