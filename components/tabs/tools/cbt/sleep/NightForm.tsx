import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Card } from "@/components/common/card/Card";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SwitchRow } from "@/components/common/rows/SwitchRow";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { TimeRow } from "@/components/tabs/tools/cbt/parts/TimeRow";
import { colors } from "@/constants/colors";
import { programmeColors } from "@/constants/programmeColors";
import { NIGHT_PROBLEMS } from "@/data/cbt/sleepWording";
import {
    blankNight,
    isBlankNight,
    type Night,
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
    night: Night;
    usual: NightTimes | null;
    onChange: (night: Night) => void;
};

const color = programmeColors.insomnia;

export function NightForm({ night, usual, onChange }: Props) {
    const reading = readNight(night);
    const gained = night.minutesClocksGained;
    const hasSlept = !night.sleepless;
    const isBlank = isBlankNight(night);
    const fill = (parts: Partial<Night>) =>
        onChange(withClockChange({ ...night, ...parts }));

    function clear() {
        onChange(blankNight(night.localDate));
        toast("Night cleared", {
            action: { label: "Undo", onPress: () => onChange(night) },
        });
    }

    const time = (
        part: keyof NightTimes,
        label: string,
        suggested: ClockTime
    ) => (
        <TimeRow
            label={label}
            value={night[part] ?? undefined}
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
                <SwitchRow
                    title="I didn't sleep at all"
                    value={night.sleepless}
                    onChange={sleepless => fill({ sleepless })}
                />
                {time("intoBed", "Into bed", usual?.intoBed ?? "23:00")}
                {hasSlept &&
                    time("lightsOut", "Lights out", night.intoBed ?? "23:00")}
                {hasSlept &&
                    minutes("minutesToFallAsleep", "Time to fall asleep")}
                {hasSlept && minutes("minutesAwake", "Awake in the night")}
                {hasSlept &&
                    time(
                        "finalWaking",
                        "Final waking",
                        usual?.finalWaking ?? "07:00"
                    )}
                {time("outOfBed", "Out of bed", night.finalWaking ?? "07:00")}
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
