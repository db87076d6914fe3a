import { useState } from "react";
import {
    type BreathingChoice,
    lastBreathingChoice,
} from "@/database/repositories/toolSessions";
import { breathAt, RHYTHMS, sessionSeconds } from "@/domain/tools/breathing";
import { useDatabase } from "@/hooks/contexts";
import { useBreathClock } from "./useBreathClock";
import { useBreathCues } from "./useBreathCues";
import { useFinishTool } from "./useFinishTool";

export function useBreathing(initial: BreathingChoice) {
    const db = useDatabase();
    const [choice, setChoice] = useState(initial);
    const { finish, problem } = useFinishTool();

    const rhythm = RHYTHMS[choice.kind];
    const seconds = sessionSeconds(rhythm, choice.minutes);
    const save = () =>
        finish({ kind: choice.kind, durationSec: seconds, note: null });
    const { second, ...clock } = useBreathClock(rhythm, seconds, save);
    const breath = clock.status === "running" ? breathAt(rhythm, second) : null;
    useBreathCues(choice, breath?.phase);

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
