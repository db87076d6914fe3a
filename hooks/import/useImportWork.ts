import { useRef, useState } from "react";
import type { Context } from "../../actions/context";
import { type Progress, progressTo } from "../../domain/archive/progress";
import { useAction } from "../app/useAction";

export type WorkContext = Context<"files" | "cipher" | "clock" | "ids">;

type Job = (context: WorkContext, progress: Progress) => Promise<void>;

export type ImportWork = ReturnType<typeof useImportWork>;

/** Runs one long job at a time. A job that is cancelled has changed nothing. */
export function useImportWork() {
    const [status, setStatus] = useState<{ label: string; fraction: number }>();
    const controller = useRef<AbortController>(null);

    const { run, problem, reset } = useAction(
        async (context, { label, job }: { label: string; job: Job }) => {
            controller.current = new AbortController();
            const { signal } = controller.current;
            const show = (fraction: number) => setStatus({ label, fraction });
            try {
                await job(context, progressTo(show, signal));
            } catch (error) {
                if (!signal.aborted) throw error;
            } finally {
                setStatus(undefined);
            }
        },
        {
            inline: true,
            failure: "Nothing has changed. Please try again.",
        }
    );

    return {
        status,
        problem,
        start: (label: string, job: Job) => run({ label, job }),
        cancel: () => controller.current?.abort(),
        clearProblem() {
            if (problem) reset();
        },
    };
}
