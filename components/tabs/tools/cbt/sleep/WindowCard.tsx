import type { ReactNode } from "react";
import { Text } from "@/components/common/text/Text";
import { Highlight } from "@/components/tabs/tools/cbt/parts/Highlight";
import { programmeColors } from "@/constants/programmeColors";
import { formatSleepWindow } from "@/domain/cbt/describeAnswer";
import type { WindowHours } from "@/domain/entities/sleepWindow";
import { formatMinutes, minutesBetween } from "@/domain/dates/minutes";
import { useServices } from "@/hooks/contexts";

type Props = { label: string; window: WindowHours; children?: ReactNode };

export function WindowCard({ label, window, children }: Props) {
    const { locale } = useServices();
    return (
        <Highlight
            icon="weather-night"
            label={label}
            color={programmeColors.insomnia}
        >
            <Text variant="figure">
                {formatSleepWindow(window, locale.uses24Hours())}
            </Text>
            <Text variant="small">
                {formatMinutes(
                    minutesBetween(window.bedtime, window.risingTime)
                )}{" "}
                in bed
            </Text>
            {children}
        </Highlight>
    );
}
