import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Card } from "@/components/common/card/Card";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { TimeRow } from "@/components/tabs/tools/cbt/parts/TimeRow";
import { colors } from "@/constants/colors";
import { programmeColors } from "@/constants/programmeColors";
import { NIGHT_PROBLEMS } from "@/data/cbt/sleepWording";
import {
    type DiaryNight,
    isBlankNight,
    type Night,
    NIGHT_LABELS,
    type NightTimes,
    readNight,
    withClockChange,
} from "@/domain/cbt/sleep/night";
import type { ClockTime } from "@/domain/dates/localDate";
import { formatMinutes } from "@/domain/dates/minutes";
import { toast } from "@/hooks/toast/toast";
import { MinutesRow } from "./MinutesRow";
import { SleepFigures } from "./SleepFigures";
import { SleepinessQuestion } from "./SleepinessQuestion";

type Props = {
    value: DiaryNight;
    usual: NightTimes | null;
    onChange: (night: DiaryNight) => void;
};

const color = programmeColors.insomnia;

export function NightForm({ value, usual, onChange }: Props) {
    const { morning, night } = value;
    const reading = readNight(night);
    const gained = night.minutesClocksGained ?? 0;
    const isBlank = isBlankNight(night);
    const fill = (parts: Night) =>
        onChange(withClockChange({ morning, night: { ...night, ...parts } }));

    function clear() {
        onChange({ morning, night: {} });
        toast("Night cleared", {
            action: { label: "Undo", onPress: () => onChange(value) },
        });
    }

    const time = (part: keyof NightTimes, suggested: ClockTime) => (
        <TimeRow
            label={NIGHT_LABELS[part]}
            value={night[part]}
            suggested={suggested}
            color={color}
            onChange={chosen => fill({ [part]: chosen })}
        />
    );
    const minutes = (
        part: "minutesToFallAsleep" | "minutesAwake",
        label: string
    ) => (
        <MinutesRow
            label={label}
            value={night[part]}
            color={color}
            onChange={chosen => fill({ [part]: chosen })}
        />
    );

    return (
        <>
            {isBlank && usual && (
                <Button
                    small
                    tone="secondary"
                    icon="content-copy"
                    label="Start from my latest times"
                    onPress={() => fill(usual)}
                />
            )}
            <RowGroup>
                {time("intoBed", usual?.intoBed ?? "23:00")}
                {time("lightsOut", night.intoBed ?? "23:00")}
                {minutes("minutesToFallAsleep", "Time to fall asleep")}
                {minutes("minutesAwake", "Awake in the night")}
                {time("finalWaking", usual?.finalWaking ?? "07:00")}
                {time("outOfBed", night.finalWaking ?? "07:00")}
            </RowGroup>
            <Problem message={NIGHT_PROBLEMS[reading.status]} />
            {reading.status === "complete" && (
                <Card>
                    <SleepFigures sleep={reading} />
                    {gained !== 0 && (
                        <Text
                            variant="caption"
                            soft
                        >{`The clocks went ${gained > 0 ? "forward" : "back"} ${formatMinutes(Math.abs(gained))} in the night. These figures allow for it.`}</Text>
                    )}
                </Card>
            )}
            <SleepinessQuestion
                value={night.sleepiness}
                color={color}
                onChange={sleepiness => fill({ sleepiness })}
            />
            {!isBlank && (
                <TextButton
                    small
                    label="Clear this night"
                    color={colors.textSoft}
                    onPress={clear}
                />
            )}
        </>
    );
}
