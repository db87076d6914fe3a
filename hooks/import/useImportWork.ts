import { useState } from "react";
import type { Context } from "@/actions/context";
import type { Progress } from "@/domain/work/progress";
import { useLongAction } from "@/hooks/actions/useLongAction";

export type WorkContext = Context<"files" | "cipher" | "clock" | "ids">;

type Job = (context: WorkContext, progress: Progress) => Promise<void>;

export type ImportWork = ReturnType<typeof useImportWork>;

/** Runs one of the import's jobs at a time. One that fails or is cancelled has changed nothing. */
export function useImportWork() {
    const [label, setLabel] = useState("");
    const { run, fraction, cancel, problem, reset } = useLongAction(
        (context, progress, next: { label: string; job: Job }) => {
            setLabel(next.label);
            return next.job(context, progress);
        },
        { failure: "Nothing has changed. Please try again." }
    );

    return {
        status: fraction === null ? null : { label, fraction },
        problem,
        start: (name: string, job: Job) => run({ label: name, job }),
        cancel,
        clearProblem() {
            if (problem) reset();
        },
    };
}
