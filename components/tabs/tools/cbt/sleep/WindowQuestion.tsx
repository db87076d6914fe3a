import { Button } from "@/components/common/buttons/Button";
import { Notice } from "@/components/common/card/Notice";
import { Loaded } from "@/components/common/states/Loaded";
import { Text } from "@/components/common/text/Text";
import { Caution } from "@/components/tabs/tools/cbt/parts/Caution";
import { DOZED_OFF, WINDOW_REASONS } from "@/data/cbt/sleepWording";
import { efficiencyOf } from "@/domain/cbt/sleep/night";
import {
    adviseWindow,
    type SleepWindow,
    type WindowAdvice,
} from "@/domain/cbt/sleep/sleepWindow";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import type { ClockTime } from "@/domain/dates/localDate";
import { formatMinutes } from "@/domain/dates/minutes";
import { countOf } from "@/domain/text/wording";
import { useSleepDiary } from "@/hooks/cbt/useSleepDiary";
import { useToday } from "@/hooks/contexts";
import { WindowCard } from "./WindowCard";

type Props = {
    current: SleepWindow | undefined;
    risingTime: ClockTime | undefined;
    onChange: (window: SleepWindow) => void;
};

export function WindowQuestion({ current, risingTime, onChange }: Props) {
    const today = useToday();
    const nights = useSleepDiary();

    function show(advice: WindowAdvice) {
        switch (advice.kind) {
            case "stop":
                return <Caution message={DOZED_OFF} />;
            case "needsRisingTime":
                return (
                    <Notice message="A window is counted back from your rising time. Choose one in session 1 or 3 first." />
                );
            case "needsNights":
                return (
                    <Notice
                        message={`Your diary needs ${countOf(advice.missing, "more night")} before it can suggest anything. Until then, keep your hours as they are.`}
                    />
                );
            case "tooSoon":
                return (
                    <WindowCard
                        label="Your sleep window"
                        window={advice.window}
                    >
                        <Text>
                            Keep it until{" "}
                            {keepDatesWhole(formatDay(advice.reviewOn, today))}.
                            Then a week of the diary can say whether to move it.
                        </Text>
                    </WindowCard>
                );
            case "offer":
                return (
                    <WindowCard label="A window to try" window={advice.window}>
                        <Text>
                            You have been in bed for{" "}
                            {formatMinutes(advice.week.inBed)} a night, and
                            asleep for {efficiencyOf(advice.week)}% of it.{" "}
                            {WINDOW_REASONS[advice.change]}
                        </Text>
                        <Button
                            small
                            label="Use this window"
                            onPress={() => onChange(advice.window)}
                        />
                    </WindowCard>
                );
        }
    }

    return (
        <Loaded query={nights}>
            {diary => show(adviseWindow({ diary, risingTime, current, today }))}
        </Loaded>
    );
}
