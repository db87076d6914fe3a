import type { Context } from "@/actions/context";
import { nextStepTurnedOff } from "@/database/repositories/toolSessions";
import { useAction } from "@/hooks/actions/useAction";
import { useStateValue } from "@/hooks/records/useStateValue";

export function useNextStepSetting(onChanged?: (isOn: boolean) => void) {
    const { data: isOff } = useStateValue(nextStepTurnedOff);
    const { run } = useAction(
        ({ db }: Context, isOn: boolean) => nextStepTurnedOff.write(db, !isOn),
        { onDone: (_, isOn) => onChanged?.(isOn) }
    );
    return { isOn: !isOff, setIsOn: run };
}
