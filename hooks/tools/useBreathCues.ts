import { useEffect, useEffectEvent, useRef } from "react";
import { PHASE_CUES } from "@/data/tools/breathingWords";
import type { BreathingChoice } from "@/database/repositories/toolSessions";
import { type BreathPhase, RHYTHMS, toneFor } from "@/domain/tools/breathing";
import { useServices } from "@/hooks/contexts";
import { useAnnounce } from "@/hooks/phone/useAnnounce";
import { useOnAppState } from "@/hooks/phone/useForeground";
import type { Pulse } from "@/services/haptics/haptics";

const PULSES: Record<BreathPhase, Pulse> = {
    in: "double",
    hold: "light",
    out: "heavy",
    rest: "light",
};

/**
 * Everything that marks a phase for someone who is not looking. `phase` is
 * undefined unless a session is running, and then all is silent.
 */
export function useBreathCues(
    choice: BreathingChoice,
    phase: BreathPhase | undefined
) {
    const { haptics, sounds } = useServices();
    const stopTone = useRef(() => {});
    const stopRain = useRef(() => {});
    useAnnounce(phase && PHASE_CUES[phase]);

    // A tone that is turned on halfway through a phase waits for the next one.
    const mark = useEffectEvent((begun: BreathPhase) => {
        const tone = toneFor(RHYTHMS[choice.kind], begun);
        if (choice.vibrates) haptics.pulse(PULSES[begun]);
        if (choice.hasTones && tone) stopTone.current = sounds.play(tone);
    });
    useEffect(() => {
        if (phase) mark(phase);
    }, [phase]);
    useEffect(() => () => stopTone.current(), [phase, choice.hasTones]);

    const isRaining = choice.hasRain && phase !== undefined;
    useEffect(() => {
        if (isRaining) stopRain.current = sounds.play("rain");
        return () => stopRain.current();
    }, [isRaining, sounds]);

    // The app may be suspended before it draws the pause, and a sound that was
    // left playing would be heard for a moment on return, even behind the lock.
    useOnAppState("background", () => {
        stopTone.current();
        stopRain.current();
    });
}
