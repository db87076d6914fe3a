import { useMutation } from "@tanstack/react-query";
import { useCallback, useEffect, useRef } from "react";
import type { Context } from "@/actions/context";
import { messageFor } from "@/domain/errors/Refusal";
import { useActionContext } from "@/hooks/contexts";
import { toast } from "@/hooks/toast/toast";
import type { Services } from "@/services/services";

type Options<Input, Result> = {
    onDone?: (result: Result, input: Input) => void;
    /** What to say when the error is not a `Refusal`. */
    failure?: string;
    /** The caller shows `problem` beside its form, so there is a toast only if that form has closed. */
    inline?: boolean;
};

/**
 * Runs an action for a tap. A second tap while it runs is ignored, and a
 * failure is always put into words.
 */
export function useAction<Result, Input = void>(
    action: (context: Context<keyof Services>, input: Input) => Promise<Result>,
    {
        onDone,
        failure = "That couldn't be saved. Please try again.",
        inline,
    }: Options<Input, Result> = {}
) {
    const context = useActionContext();
    const isBusy = useRef(false);
    const isOnScreen = useRef(false);
    useEffect(() => {
        isOnScreen.current = true;
        return () => {
            isOnScreen.current = false;
        };
    }, []);
    const { mutate, isPending, error, reset } = useMutation({
        mutationFn: (input: Input) => action(context, input),
        onSuccess: (result, input) => onDone?.(result, input),
        onError(cause) {
            if (!inline || !isOnScreen.current)
                toast(messageFor(cause, failure), { tone: "problem" });
        },
        onSettled() {
            isBusy.current = false;
        },
    });

    const run = useCallback(
        (input: Input) => {
            if (isBusy.current) return;
            isBusy.current = true;
            mutate(input);
        },
        [mutate]
    );

    return {
        run,
        isRunning: isPending,
        problem: error && messageFor(error, failure),
        reset,
    };
}
