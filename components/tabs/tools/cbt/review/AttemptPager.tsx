import type { PastAttempt } from "@/actions/cbt/readPastAttempt";
import { Pager } from "@/components/tabs/tools/cbt/parts/Pager";
import { formatDay } from "@/domain/dates/format";
import { useToday } from "@/hooks/contexts";
import { AttemptDay, stateOf } from "./AttemptDay";

type Props = { past: PastAttempt; onChange: (age: number) => void };

export function AttemptPager({
    past: { attempt, age, count },
    onChange,
}: Props) {
    const day = formatDay(attempt.localDate, useToday());
    if (count === 1) return <AttemptDay attempt={attempt} />;
    return (
        <Pager
            thing="answers"
            title={day}
            detail={`${stateOf(attempt)} · ${count - age} of ${count}`}
            age={age}
            count={count}
            onChange={onChange}
        />
    );
}
