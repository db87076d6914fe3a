import type { PastAttempt } from "@/actions/cbt/readPastAttempt";
import { Text } from "@/components/common/text/Text";
import { Pager } from "@/components/tabs/tools/cbt/parts/Pager";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import { useToday } from "@/hooks/contexts";

type Props = { past: PastAttempt; onChange: (age: number) => void };

export function AttemptPager({
    past: { attempt, age, count },
    onChange,
}: Props) {
    const day = formatDay(attempt.localDate, useToday());
    const state = attempt.status === "completed" ? "Finished" : "Begun";
    if (count === 1)
        return (
            <Text variant="small" soft center>
                {state} on {keepDatesWhole(day)}
            </Text>
        );
    return (
        <Pager
            thing="answers"
            title={day}
            detail={`${state} · ${count - age} of ${count}`}
            age={age}
            count={count}
            onChange={onChange}
        />
    );
}
