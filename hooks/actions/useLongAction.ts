import { useCallback, useRef, useState } from "react";
import type { Context } from "@/actions/context";
import { type Progress, progressTo } from "@/domain/work/progress";
import type { Services } from "@/services/services";
import { useAction } from "./useAction";

type Options = { failure: string; onCancelled?: () => void };

/** `useAction` with progress and a way to stop. The caller shows `problem`. */
export function useLongAction<Input = void>(
    action: (
        context: Context<keyof Services>,
        progress: Progress,
        input: Input
    ) => Promise<void>,
    { failure, onCancelled }: Options
) {
    const [fraction, setFraction] = useState<number | null>(null);
    const controller = useRef<AbortController>(null);

    const { run, problem, reset } = useAction(
        async (context, input: Input) => {
            controller.current = new AbortController();
            const { signal } = controller.current;
            try {
                await action(context, progressTo(setFraction, signal), input);
            } catch (error) {
                if (!signal.aborted) throw error;
                onCancelled?.();
            } finally {
                setFraction(null);
            }
        },
        { inline: true, failure }
    );
    const cancel = useCallback(() => controller.current?.abort(), []);

    return {
        run,
        cancel,
        /** Null until the action first reports, and once it has ended. */
        fraction,
        problem,
        reset,
    };
}
