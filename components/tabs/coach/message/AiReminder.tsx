import { Text } from "@/components/common/text/Text";
import { formatRelativeDay } from "@/domain/dates/format";
import { toClockTime, toLocalDate } from "@/domain/dates/localDate";
import { useToday } from "@/hooks/contexts";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";

type Props = { at: string };

export function AiReminder({ at }: Props) {
    const instant = new Date(at);
    const day = formatRelativeDay(toLocalDate(instant), useToday());
    const time = useTimeFormat()(toClockTime(instant));
    return (
        <Text variant="caption" soft center maxScale={1.4}>
            {day}, {time} · You're talking to an AI
        </Text>
    );
}
