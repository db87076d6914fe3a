import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { IconDisc } from "@/components/common/icon/IconDisc";
import { FoundText } from "@/components/common/text/FoundText";
import { Text } from "@/components/common/text/Text";
import { type DayRecord, timeOf } from "@/domain/history/dayRecord";
import { excerptOf } from "@/domain/text/search";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";
import { CheckInRow } from "./CheckInRow";
import { recordLooks } from "./recordLooks";
import { MARK_SIZE, TimelineRow } from "./TimelineRow";

type Props = {
    row: DayRecord;
    /** Words to mark. */
    search?: string;
};

/** Any record, as a day in History and a search show it. */
export const RecordRow = memo(function RecordRow({ row, search = "" }: Props) {
    const navigation = useNavigation();
    const formatTime = useTimeFormat();
    if (row.kind === "checkIn")
        return <CheckInRow checkIn={row.record} search={search} />;

    const { icon, color, noun, title, detail, remark, open } = recordLooks(row);
    const clockTime = timeOf(row);
    const time = clockTime ? formatTime(clockTime) : "";
    const excerpt = excerptOf(detail ?? "", search);

    return (
        <TimelineRow
            mark={<IconDisc name={icon} color={color} size={MARK_SIZE} />}
            time={time}
            spoken={[title, noun, time, remark, excerpt]}
            onPress={() => open(navigation)}
        >
            <FoundText
                variant="strong"
                numberOfLines={3}
                text={title}
                search={search}
            />
            {excerpt !== "" && (
                <FoundText
                    variant="small"
                    soft
                    numberOfLines={search ? 3 : 2}
                    text={excerpt}
                    search={search}
                />
            )}
            {remark && (
                <Text variant="caption" soft>
                    {remark}
                </Text>
            )}
        </TimelineRow>
    );
});
