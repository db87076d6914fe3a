import { Text } from "@/components/common/text/Text";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { useToday } from "@/hooks/contexts";

type Props = { attempt: CbtProgress };

export const stateOf = ({ status }: CbtProgress) =>
    status === "completed" ? "Finished" : "Begun";

export function AttemptDay({ attempt }: Props) {
    const day = formatDay(attempt.localDate, useToday());
    return (
        <Text variant="small" soft center>
            {stateOf(attempt)} on {keepDatesWhole(day)}
        </Text>
    );
}
