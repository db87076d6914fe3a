import { useState } from "react";
import { requireRecoveryCode } from "@/domain/backup/recoveryCode";
import { messageFor } from "@/domain/errors/Refusal";
import { useServices } from "@/hooks/contexts";

/** The form that opens the spare key. It cannot use `useAction`, which needs an open database. */
export function useRecoverKey(onRecovered: () => void) {
    const { databaseFile } = useServices();
    const [typed, setTyped] = useState("");
    const [problem, setProblem] = useState<string | null>(null);
    const [isRunning, setIsRunning] = useState(false);

    function change(text: string) {
        setTyped(text);
        setProblem(null);
    }

    async function submit() {
        if (isRunning) return;
        setIsRunning(true);
        setProblem(null);
        try {
            await databaseFile.recoverKey(requireRecoveryCode(typed));
            onRecovered();
        } catch (error) {
            setProblem(
                messageFor(
                    error,
                    "Your code couldn't be checked. Please try again."
                )
            );
        }
        setIsRunning(false);
    }

    return { typed, problem, isRunning, change, submit };
}
