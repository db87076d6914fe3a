import { Text } from "@/components/common/text/Text";
import { formatRelativeDay } from "@/domain/dates/format";
import { type Message, whenSent } from "@/domain/entities/message";
import { useToday } from "@/hooks/contexts";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";

type Props = { message: Message };

export function AiReminder({ message }: Props) {
    const { localDate, localTime } = whenSent(message);
    const day = formatRelativeDay(localDate, useToday());
    const time = useTimeFormat()(localTime);
    return (
        <Text variant="caption" soft center maxScale={1.4}>
            {day}, {time} · You're talking to an AI
        </Text>
    );
}
