import dayjs from "dayjs";
import { useSyncExternalStore } from "react";
import { clockOffset, leaveFor, movableClock } from "@/dev/standIns/clock";
import {
    addDays,
    MS_PER_DAY,
    MS_PER_MINUTE,
    toInstant,
    toLocalDate,
} from "@/domain/dates/localDate";

const JUMPS = {
    "−1 day": -MS_PER_DAY,
    "+30 s": MS_PER_MINUTE / 2,
    "+2 min": 2 * MS_PER_MINUTE,
    "+1 hour": 60 * MS_PER_MINUTE,
    "+1 day": MS_PER_DAY,
    "+1 week": 7 * MS_PER_DAY,
    "+30 days": 30 * MS_PER_DAY,
};

function passMidnight() {
    const now = movableClock.now();
    leaveFor(
        toInstant(addDays(toLocalDate(now), 1), "00:01").getTime() -
            now.getTime()
    );
}

function everyMoment(listener: () => void) {
    const timer = setInterval(listener, 250);
    return () => clearInterval(timer);
}

export function ClockControls() {
    const time = useSyncExternalStore(everyMoment, () =>
        dayjs(movableClock.now()).format("ddd D MMM YYYY, HH:mm")
    );
    return (
        <section>
            <h2>Clock</h2>
            <p>{time}. The app spends each jump in the background.</p>
            {Object.entries(JUMPS).map(([name, milliseconds]) => (
                <button key={name} onClick={() => leaveFor(milliseconds)}>
                    {name}
                </button>
            ))}
            <button onClick={passMidnight}>Past midnight</button>
            <button onClick={() => leaveFor(-clockOffset.get())}>
                Real time
            </button>
        </section>
    );
}
