import { Notice } from "@/components/common/card/Notice";
import { colors } from "@/constants/colors";
import { formatDay } from "@/domain/dates/format";
import type { CheckInFormOptions } from "@/hooks/checkIn/useCheckInForm";
import { useToday } from "@/hooks/contexts";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";
import { useOpenInPlace } from "@/hooks/navigation/useOpenInPlace";

export function DraftNotice({
    saved,
    isResumed,
    unfinished,
}: CheckInFormOptions) {
    const today = useToday();
    const formatTime = useTimeFormat();
    const openInPlace = useOpenInPlace();
    if (isResumed)
        return (
            <Notice
                icon="history"
                message={
                    saved
                        ? "The changes you hadn't saved are back below."
                        : "The check-in you hadn't saved is back below."
                }
            />
        );
    if (!unfinished) return null;
    const { id, localDate, localTime } = unfinished;
    return (
        <Notice
            icon="history"
            color={colors.moon}
            message={
                localDate === today && localTime
                    ? `You began a check-in at ${formatTime(localTime)}.`
                    : `You began a check-in for ${formatDay(localDate, today)}.`
            }
            action={{
                label: "Finish that one",
                onPress: () => openInPlace("CheckIn", { draftId: id }),
            }}
        />
    );
}
