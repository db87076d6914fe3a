import { useAction } from "@/hooks/actions/useAction";
import { useConfirmOwner } from "./useOwnerPrompt";

/**
 * `useAction` for something that only the owner may do. The action is not busy
 * while the prompt is open, so if Android drops the prompt, another tap cancels
 * it and asks again.
 */
export function useOwnerAction<Result, Input = void>(
    reason: string,
    ...definition: Parameters<typeof useAction<Result, Input>>
) {
    const confirmOwner = useConfirmOwner();
    const action = useAction(...definition);

    async function runIfOwner(input: Input) {
        if (!action.isRunning && (await confirmOwner(reason)))
            action.run(input);
    }

    return { ...action, run: (input: Input) => void runIfOwner(input) };
}
