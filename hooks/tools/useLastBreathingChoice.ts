import {
    type BreathingChoice,
    lastBreathingChoice,
} from "@/database/repositories/toolSessions";
import { useStateValue } from "@/hooks/records/useStateValue";

const FIRST_CHOICE: BreathingChoice = {
    kind: "box",
    minutes: 1,
    vibrates: true,
};

/** Undefined while it is being read. Breathing works even if the read fails. */
export function useLastBreathingChoice(): BreathingChoice | undefined {
    const { data, isPending } = useStateValue(lastBreathingChoice);
    return isPending ? undefined : (data ?? FIRST_CHOICE);
}
