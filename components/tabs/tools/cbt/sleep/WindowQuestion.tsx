import { Button } from "@/components/common/buttons/Button";
import { Notice } from "@/components/common/card/Notice";
import { Loaded } from "@/components/common/states/Loaded";
import { Text } from "@/components/common/text/Text";
import { Caution } from "@/components/tabs/tools/cbt/parts/Caution";
import { ADVICE_WITHDRAWN, WINDOW_REASONS } from "@/data/cbt/sleepWording";
import { efficiencyOf } from "@/domain/cbt/sleep/night";
import type { WindowAdvice } from "@/domain/cbt/sleep/windowAdvice";
import { takeSleepWindow } from "@/actions/cbt/sleepWindow";
import { useAction } from "@/hooks/actions/useAction";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import { formatMinutes } from "@/domain/dates/minutes";
import { countOf } from "@/domain/text/wording";
import { useWindowAdvice } from "@/hooks/cbt/useSleepFacts";
import { useToday } from "@/hooks/contexts";
import { WindowCard } from "./WindowCard";

export function WindowQuestion() {
    const today = useToday();
    const query = useWindowAdvice();
    const taking = useAction(takeSleepWindow);

    function show(advice: WindowAdvice) {
        switch (advice.kind) {
            case "unsafe":
                return <Caution message={ADVICE_WITHDRAWN} />;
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
            case "tooSoon": {
                const day = keepDatesWhole(formatDay(advice.reviewOn, today));
                return advice.window ? (
                    <WindowCard
                        label="Your sleep window"
                        window={advice.window}
                    >
                        <Text>
                            Keep it until {day}. Then a week of the diary can
                            say whether to move it.
                        </Text>
                    </WindowCard>
                ) : (
                    <Notice
                        message={`Your window has ended, so keep your usual hours. A week of the diary can suggest a new one from ${day}.`}
                    />
                );
            }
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
                            onPress={() => taking.run()}
                        />
                    </WindowCard>
                );
        }
    }

    return <Loaded query={query}>{show}</Loaded>;
}
