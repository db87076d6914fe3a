import { Text } from "@/components/common/text/Text";
import { Caution } from "@/components/tabs/tools/cbt/parts/Caution";
import { DOZED_OFF, WINDOW_REMINDER } from "@/data/cbt/sleepWording";
import { hasDozedOff } from "@/domain/cbt/sleep/sleepWindow";
import { useSleepDiary, useSleepWindow } from "@/hooks/cbt/useSleepDiary";
import { useToday } from "@/hooks/contexts";
import { WindowCard } from "./WindowCard";

/** The window that the user is keeping, unless their diary says to stop. */
export function CurrentWindow() {
    const today = useToday();
    const { data: diary } = useSleepDiary();
    const window = useSleepWindow();

    if (!diary) return null;
    if (hasDozedOff(diary, today)) return <Caution message={DOZED_OFF} />;
    if (!window) return null;
    return (
        <WindowCard label="Your sleep window" window={window}>
            <Text variant="small" soft>
                {WINDOW_REMINDER}
            </Text>
        </WindowCard>
    );
}
