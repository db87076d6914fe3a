import { useEffect, useState } from "react";
import { MS_PER_MINUTE } from "@/domain/dates/localDate";
import { useServices } from "@/hooks/contexts";
import { useOnAppState } from "@/hooks/phone/useForeground";

/** The time, renewed as each minute turns and on return to the foreground. */
export function useNow(): Date {
    const { clock } = useServices();
    const [now, setNow] = useState(() => clock.now());

    useOnAppState("active", () => setNow(clock.now()));
    useEffect(() => {
        const untilNextMinute = MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE);
        const timer = setTimeout(() => setNow(clock.now()), untilNextMinute);
        return () => clearTimeout(timer);
    }, [clock, now]);

    return now;
}
