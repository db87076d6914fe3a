import { useEffect, useEffectEvent, useState } from "react";
import { PHASE_CUES } from "@/data/tools/breathingWords";
import {
    type BreathingChoice,
    lastBreathingChoice,
} from "@/database/repositories/toolSessions";
import { breathAt, RHYTHMS, sessionSeconds } from "@/domain/tools/breathing";
import { useDatabase, useServices } from "@/hooks/contexts";
import { useAnnounce } from "@/hooks/phone/useAnnounce";
import { useBreathClock } from "./useBreathClock";
import { useFinishTool } from "./useFinishTool";

export function useBreathing(initial: BreathingChoice) {
    const db = useDatabase();
    const { haptics } = useServices();
    const [choice, setChoice] = useState(initial);
    const { finish, problem } = useFinishTool();

    const rhythm = RHYTHMS[choice.kind];
    const seconds = sessionSeconds(rhythm, choice.minutes);
    const save = () =>
        finish({ kind: choice.kind, durationSec: seconds, note: null });
    const { second, ...clock } = useBreathClock(rhythm, seconds, save);
    const breath = clock.status === "running" ? breathAt(rhythm, second) : null;

    const phase = breath?.phase;
    const vibrate = useEffectEvent(() => choice.vibrates && haptics.pulse());
    useAnnounce(phase && PHASE_CUES[phase]);
    useEffect(() => {
        if (phase) vibrate();
    }, [phase]);

    return {
        ...clock,
        choice,
        rhythm,
        seconds,
        secondsLeft: seconds - second,
        breath,
        save,
        problem,
        choose(changes: Partial<BreathingChoice>) {
            const next = { ...choice, ...changes };
            setChoice(next);
            // If the choice cannot be stored, breathing goes on and no error is
            // shown.
            lastBreathingChoice.write(db, next).catch(() => {});
        },
    };
}
