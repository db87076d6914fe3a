import { StyleSheet, View } from "react-native";
import {
    type ClockTime,
    clockTimeOf,
    partsOfTime,
} from "@/domain/dates/localDate";
import { useServices } from "@/hooks/contexts";
import { Wheel } from "./Wheel";

type Props = {
    value: ClockTime;
    onChange: (time: ClockTime) => void;
    reach?: number;
};

const twoDigits = (length: number) =>
    Array.from({ length }, (_, number) => String(number).padStart(2, "0"));
const HOURS_24 = twoDigits(24);
const HOURS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const MINUTES = twoDigits(60);
const HALVES = ["am", "pm"];

export function TimeWheels({ value, onChange, reach }: Props) {
    const hours = useServices().locale.uses24Hours() ? HOURS_24 : HOURS_12;
    const { hour, minute } = partsOfTime(value);
    const onDial = hour % hours.length;
    const setHour = (next: number) => onChange(clockTimeOf(next, minute));

    return (
        <View style={styles.wheels}>
            <Wheel
                label="Hour"
                options={hours}
                index={onDial}
                reach={reach}
                onChange={next => setHour(hour - onDial + next)}
            />
            <Wheel
                label="Minute"
                options={MINUTES}
                index={minute}
                reach={reach}
                onChange={next => onChange(clockTimeOf(hour, next))}
            />
            {hours === HOURS_12 && (
                <Wheel
                    label="am or pm"
                    options={HALVES}
                    index={Math.floor(hour / 12)}
                    reach={reach}
                    onChange={half => setHour(half * 12 + onDial)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    wheels: { alignSelf: "stretch", flexDirection: "row" },
});
