import { Notice } from "@/components/common/card/Notice";
import { colors } from "@/constants/colors";
import { formatDay } from "@/domain/dates/format";
import type { CheckInFormOptions } from "@/hooks/checkIn/useCheckInForm";
import { useToday } from "@/hooks/contexts";
import { useOpenInPlace } from "@/hooks/navigation/useOpenInPlace";

export function DraftNotice({
    saved,
    isRestored,
    unfinishedDay,
}: CheckInFormOptions) {
    const today = useToday();
    const openInPlace = useOpenInPlace();
    if (isRestored)
        return (
            <Notice
                icon="history"
                message={
                    saved
                        ? "The changes you hadn't saved are back below."
                        : "The note you hadn't saved is back below."
                }
            />
        );
    if (!unfinishedDay) return null;
    return (
        <Notice
            icon="history"
            color={colors.moon}
            message={
                unfinishedDay === today
                    ? "You began another check-in today."
                    : `You began a check-in for ${formatDay(unfinishedDay, today)}.`
            }
            action={{
                label: "Finish that one",
                onPress: () => openInPlace("CheckIn", { date: unfinishedDay }),
            }}
        />
    );
}
